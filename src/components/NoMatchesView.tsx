import { Button } from "./Button";
import { MessageView } from "./MessageView";

type NoMatchesViewProps = {
  title: string;
  message: string;
  clearLabel: string;
  onClear: () => void;
};

/** The state of a list whose search or filters exclude every row. */
export function NoMatchesView({ title, message, clearLabel, onClear }: NoMatchesViewProps) {
  return (
    <MessageView subject="search" title={title} message={message}>
      <Button label={clearLabel} variant="tinted" size="small" onPress={onClear} />
    </MessageView>
  );
}
