import { expect, type Page } from "@playwright/test";

/** The words on the screen. */
const USUAL_ANSWERS = {
  goal: "Build muscle",
  experience: "Intermediate",
  gender: "Male",
  days: 3,
  minutes: 45,
  equipment: "Full gym",
  focus: [] as string[],
  cardio: "No cardio",
  health: false,
};

export type OnboardingAnswers = Partial<typeof USUAL_ANSWERS>;

export const choose = (page: Page, title: string) =>
  page.getByRole("radio", { name: new RegExp(`^${title}`) }).click();

export const tapButton = (page: Page, name: string) =>
  page.getByRole("button", { name, exact: true }).click();

async function turnWheel(page: Page, title: string) {
  const row = page.getByRole("radio", { name: title });
  if (!(await row.isChecked())) await row.click();
  await tapButton(page, "Continue");
}

/** From the welcome to the reveal of the plan. */
export async function answerQuestions(page: Page, given: OnboardingAnswers = {}) {
  const answers = { ...USUAL_ANSWERS, ...given };
  await tapButton(page, "Build my plan");
  for (const title of [answers.goal, answers.experience, answers.gender]) await choose(page, title);
  await turnWheel(page, `${answers.days} days`);
  await turnWheel(page, `${answers.minutes} minutes`);
  await choose(page, answers.equipment);
  for (const name of answers.focus) await page.getByRole("checkbox", { name }).click();
  await tapButton(page, "Continue");
  await choose(page, answers.cardio);
  await choose(page, answers.health ? "Save my workouts" : "Not now");
  await expect(page.getByText("Here is your plan.")).toBeVisible();
}

/** From the welcome to Today. */
export async function onboard(page: Page, answers: OnboardingAnswers = {}) {
  await answerQuestions(page, answers);
  await tapButton(page, "Start my plan");
  await expect(page.getByRole("tab", { name: "Today" })).toBeVisible();
}
