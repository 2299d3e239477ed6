import { catalog, exerciseById } from "@workout/engine/catalog";
import { describe, expect, it } from "vitest";
import { findSubjects } from "../subjects";
import { exercisePapers, mistakePapers } from "./papers";
import { closestNeighbours, mark } from "./quiz";

const subjects = await findSubjects(["squats", "chest-presses", "hinges"]);

describe("a blind review", () => {
  it("offers an exercise's near twins", () => {
    const bench = exerciseById("barbell-bench-press");
    const neighbours = closestNeighbours(bench, catalog);
    expect(neighbours).toHaveLength(5);
    expect(neighbours).not.toContain(bench);
    for (const { movement } of neighbours) expect(movement).toMatch(/press$/);
  });

  it("hides the answer among the options, in no fixed place", () => {
    const papers = exercisePapers(subjects, "a");
    const places = papers.map(({ question, answer }) => question.options.indexOf(answer.choice));
    expect(places).not.toContain(-1);
    expect(new Set(places).size).toBeGreaterThan(2);
    expect(exercisePapers(subjects, "a")).toEqual(papers);
    expect(exercisePapers(subjects, "b").map(({ answer }) => answer)).not.toEqual(
      papers.map(({ answer }) => answer),
    );
  });

  it("shows a mistake in the row that its key says, with no word, guide or tint", () => {
    const papers = mistakePapers(subjects, "a");
    expect(new Set(papers.map(({ answer }) => answer.row))).toEqual(new Set(["top", "bottom"]));
    for (const { picture, answer } of papers) {
      expect(picture.labels).toEqual([]);
      for (const { box, mistaken, guide, tint } of picture.cells) {
        expect(mistaken).toBe((box.y === 0) === (answer.row === "top"));
        expect([guide, tint]).toEqual([undefined, 0]);
      }
    }
  });

  it("marks a wrong row, a wrong choice and silence as misses", () => {
    const answer = { videoId: "squat", choice: "Heels lift", row: "top" };
    const { right, misses } = mark(
      { a: answer, b: answer, c: answer, d: answer },
      {
        a: { choice: " heels lift", row: "Top" },
        b: { choice: "Heels lift", row: "bottom" },
        c: { choice: "Back rounds", row: "top" },
      },
    );
    expect([right, misses.map(({ image }) => image)]).toEqual([1, ["b", "c", "d"]]);
  });
});
