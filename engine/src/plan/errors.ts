/** A change that the plan cannot take. Its message is written for the trainee. */
export class PlanError extends Error {
  override name = "PlanError";
}

/** The result, or the plan's refusal to give one. */
export function orRefusal<Result>(work: () => Result): Result | PlanError {
  try {
    return work();
  } catch (error) {
    if (error instanceof PlanError) return error;
    throw error;
  }
}
