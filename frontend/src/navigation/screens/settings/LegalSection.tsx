import { RowGroup } from "@/components/ui";
import { LEGAL_LINKS } from "@/constants/legal";
import { LinkRow } from "./LinkRow";

export const LegalSection = () =>
  LEGAL_LINKS.length > 0 && (
    <RowGroup title="Legal">
      {LEGAL_LINKS.map((link) => (
        <LinkRow key={link.title} icon="file-text" {...link} />
      ))}
    </RowGroup>
  );
