import { isSameWeight } from "../weights";
import { adjusted } from "./adjustments";
import type { Lift, Proposal } from "./rules";
import type { AdviceOption, Choices } from "./types";
import { formatCount, formatLoad } from "./wording";

function labelOf({ exercise, unit }: Lift, kind: AdviceOption["kind"], on: Proposal): string {
  const load = formatLoad(exercise, on.weight, unit);
  switch (kind) {
    case "keep":
      return `Keep ${load}`;
    case "ease":
      return `Ease back in: ${load}`;
    case "gentle":
      return on.action === "hold"
        ? `Build to ${formatCount(exercise, on.goal)} first`
        : `Smaller step: ${load}`;
    case "exact":
      return `Exactly ${load}`;
    default:
      return `Load ${load}`;
  }
}

/** Each choice that would change the weight today, as a switch. */
export function alternativesTo(lift: Lift, proposal: Proposal, choices: Choices): AdviceOption[] {
  const switches: [AdviceOption["kind"], keyof Choices, Choices[keyof Choices]][] = [
    ["keep", "keepWeightOf", lift.adviceState.last.date],
    ["ease", "easeAfterBreak", true],
    ["gentle", "gentle", true],
    ["lighter", "rounding", "down"],
    ["heavier", "rounding", "up"],
    ["exact", "rounding", "exact"],
  ];
  const current = adjusted(lift, proposal, choices);
  const alternatives: AdviceOption[] = [];
  for (const [kind, key, value] of switches) {
    const selected = choices[key] === value;
    const tapped = { ...choices, [key]: selected ? undefined : value };
    const other = adjusted(lift, proposal, tapped);
    const on = selected ? current : other;
    const repeats = !selected && alternatives.some(({ weight }) => isSameWeight(weight, on.weight));
    if (isSameWeight(other.weight, current.weight) || repeats) continue;
    alternatives.push({ kind, label: labelOf(lift, kind, on), weight: on.weight, selected, choices: tapped });
  }
  return alternatives;
}
