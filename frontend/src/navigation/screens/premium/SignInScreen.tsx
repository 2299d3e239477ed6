import { useNavigation } from "@react-navigation/native";
import { SHORTEST_PASSWORD, signInSchema, signUpSchema } from "@workout/engine/account";
import { useRef, useState } from "react";
import type { TextInput } from "react-native";
import * as v from "valibot";
import { Button, IconButton, InlineError, Screen, Stack, Text, TextField } from "@/components/ui";
import { signIn, signUp, type Refusal } from "@/stores/account";
import { useLogin } from "@/stores/login";
import { showToast } from "@/stores/toast";

const SIGN_IN = { title: "Sign in", schema: signInSchema, send: signIn, other: "Create an account" };
const SIGN_UP = { title: "Create account", schema: signUpSchema, send: signUp, other: "I have an account" };
const FIELDS = ["email", "password"];

export function SignInScreen() {
  const navigation = useNavigation();
  const passwordInput = useRef<TextInput>(null);
  const [isNew, setNew] = useState(false);
  const [typed, setTyped] = useState({ email: "", password: "" });
  const [showsPassword, setShowsPassword] = useState(false);
  const [refusals, setRefusals] = useState<Refusal[]>([]);
  const [isSending, setSending] = useState(false);
  const mode = isNew ? SIGN_UP : SIGN_IN;
  const general = refusals.find(({ field }) => !FIELDS.includes(field ?? ""));

  const fieldProps = (name: keyof typeof typed) => ({
    value: typed[name],
    error: refusals.find(({ field }) => field === name)?.message,
    autoCapitalize: "none" as const,
    autoCorrect: false,
    onChangeText(text: string) {
      setTyped((before) => ({ ...before, [name]: text }));
      setRefusals((before) => before.filter(({ field }) => field && field !== name));
    },
  });

  async function submit() {
    if (isSending) return;
    const parsed = v.safeParse(mode.schema, typed);
    if (!parsed.success) {
      return setRefusals(
        parsed.issues.map((issue) => ({ message: issue.message, field: v.getDotPath(issue) ?? "" })),
      );
    }
    setRefusals([]);
    setSending(true);
    const refusal = await mode.send(parsed.output);
    setSending(false);
    if (refusal) return setRefusals([refusal]);
    if (useLogin.getState().login) showToast(`Signed in as ${parsed.output.email}.`);
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title={mode.title}
      backIcon="close"
      onBack={navigation.goBack}
      footer={
        <>
          {general && <InlineError message={general.message} />}
          <Button title={mode.title} busy={isSending} onPress={submit} />
        </>
      }
    >
      <Text color="muted">
        An account only carries Premium to another phone. Your plan and history stay on this one.
      </Text>
      <Stack gap="lg">
        <TextField
          label="Email"
          inputMode="email"
          autoComplete="email"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordInput.current?.focus()}
          {...fieldProps("email")}
        />
        <TextField
          ref={passwordInput}
          label="Password"
          hint={isNew ? `At least ${SHORTEST_PASSWORD} characters.` : undefined}
          secureTextEntry={!showsPassword}
          autoComplete={isNew ? "new-password" : "current-password"}
          enterKeyHint="go"
          onSubmitEditing={() => void submit()}
          trailing={
            <IconButton
              repeatable
              variant="plain"
              icon={showsPassword ? "eye-off" : "eye"}
              label={showsPassword ? "Hide password" : "Show password"}
              onPress={() => setShowsPassword(!showsPassword)}
            />
          }
          {...fieldProps("password")}
        />
      </Stack>
      <Button
        title={mode.other}
        variant="secondary"
        compact
        disabled={isSending}
        onPress={() => {
          setNew(!isNew);
          setRefusals([]);
        }}
      />
    </Screen>
  );
}
