import { Icon, Row, type IconName } from "@/components/ui";
import { openLink } from "@/stores/links";

/** A row that leaves the app. */
export const LinkRow = ({ url, ...row }: { icon: IconName; title: string; url: string }) => (
  <Row {...row} trailing={<Icon name="external-link" color="muted" />} onPress={() => openLink(url)} />
);
