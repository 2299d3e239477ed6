import type { Profile } from "@workout/engine/profile";
import { useState } from "react";
import { Button, Sheet, useIsCramped } from "@/components/ui";
import { AnswerControl, AnswerNote } from "./AnswerControl";
import { QUESTIONS, type ProfileField } from "./questions";

interface Props {
  /** Null while closed. */
  field: ProfileField | null;
  profile: Profile;
  /** Called just after `onClose`, with the one answer. */
  onSave: (change: Partial<Profile>) => void;
  onClose: () => void;
}

/** Asks one of onboarding's questions again. */
export const QuestionSheet = ({ field, ...rest }: Props) =>
  field && <OpenQuestion key={field} field={field} {...rest} />;

function OpenQuestion({ field, profile, onSave, onClose }: Props & { field: ProfileField }) {
  const { name, hint, control } = QUESTIONS[field];
  const [change, setChange] = useState<Partial<Profile>>({});
  const answers = { ...profile, ...change };
  const takesOneTap = control === "cards";
  const pinsNote = !useIsCramped() && !takesOneTap;
  const note = <AnswerNote field={field} answers={answers} />;

  function save(answer: Partial<Profile>) {
    onClose();
    const fields = Object.keys(answer) as (keyof Profile)[];
    if (fields.some((key) => JSON.stringify(answer[key]) !== JSON.stringify(profile[key]))) onSave(answer);
  }

  return (
    <Sheet
      visible
      title={name}
      subtitle={hint}
      onClose={onClose}
      footer={
        !takesOneTap && (
          <>
            {pinsNote && note}
            <Button title="Save" onPress={() => save(change)} />
          </>
        )
      }
    >
      <AnswerControl field={field} answers={answers} onChange={takesOneTap ? save : setChange} />
      {!pinsNote && note}
    </Sheet>
  );
}
