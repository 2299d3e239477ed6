import { useEffect, useImperativeHandle, useRef, type Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

/** Long enough for a sheet to arrive. */
const WINDOW_MS = 300;

/** A modal is a window of its own, and Android raises no keyboard for a field focused before its window is. */
export function Input({ autoFocus, ref, ...props }: TextInputProps & { ref?: Ref<TextInput> }) {
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput);
  useEffect(() => {
    if (!autoFocus) return;
    const waiting = setTimeout(() => input.current?.focus(), WINDOW_MS);
    return () => clearTimeout(waiting);
  }, [autoFocus]);
  return <TextInput ref={input} {...props} />;
}
