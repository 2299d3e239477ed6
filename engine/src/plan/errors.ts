/** A change that the plan cannot take. Its message is written for the trainee. */
export class PlanError extends Error {
  override name = "PlanError";
}
