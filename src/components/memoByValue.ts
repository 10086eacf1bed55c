import { memo, type FunctionComponent } from "react";
import { shallowEqual } from "react-redux";

/** Like memo, but an object prop such as a field binding or a caption is compared by its values. */
export function memoByValue<Props extends object>(component: FunctionComponent<Props>) {
  return memo(component, (previousProps, nextProps) => {
    const names = Object.keys({ ...previousProps, ...nextProps }) as (keyof Props)[];
    return names.every((name) => shallowEqual(previousProps[name], nextProps[name]));
  });
}
