import { createElement, type FunctionComponent } from "react";

/** A screen whose code does not run until it is first opened, since Metro runs a module when it is first named. */
export const whenOpened = <Props extends object>(screen: () => FunctionComponent<Props>) =>
  function Screen(props: Props) {
    return createElement(screen(), props);
  };
