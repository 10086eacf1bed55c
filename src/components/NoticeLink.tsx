import type { ComponentProps } from "react";

import { Icon } from "./Icon";
import { Notice } from "./Notice";
import { Touchable } from "./Touchable";

type NoticeLinkProps = Pick<ComponentProps<typeof Notice>, "icon"> & {
  title: string;
  message?: string;
  onPress: () => void;
};

/** A notice that opens another screen. */
export function NoticeLink({ icon, title, message, onPress }: NoticeLinkProps) {
  return (
    <Touchable label={message ? `${title}, ${message}` : title} onPress={onPress}>
      <Notice
        tone="accent"
        icon={icon}
        title={title}
        message={message}
        trailing={<Icon name="chevron-right" color="accent" size={18} />}
      />
    </Touchable>
  );
}
