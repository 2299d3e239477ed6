import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Dialog, InlineError, Row, RowGroup } from "@/components/ui";
import { removeAccount, signOut } from "@/stores/account";
import { attempt } from "@/stores/attempt";
import { useLogin } from "@/stores/login";
import { showToast } from "@/stores/toast";

function DeleteAccountDialog({ onClose }: { onClose: () => void }) {
  const [isDeleting, setDeleting] = useState(false);
  const [error, setError] = useState<string>();

  async function remove() {
    setDeleting(true);
    const refusal = await removeAccount();
    setDeleting(false);
    if (refusal) return setError(refusal.message);
    onClose();
    showToast("Your account is deleted.");
  }

  return (
    <Dialog
      visible
      destructive
      title="Delete your account?"
      message="Your email address and password are erased from our server. Your plan and history stay on this phone. This does not cancel your subscription."
      confirmTitle="Delete account"
      busy={isDeleting}
      onConfirm={remove}
      onCancel={onClose}
    >
      {error ? <InlineError message={error} /> : null}
    </Dialog>
  );
}

export function AccountSection() {
  const navigation = useNavigation();
  const email = useLogin(({ login }) => login?.email);
  const [isAsking, setAsking] = useState(false);
  const section = { title: "Account", footer: "Optional. It only carries Premium to another phone." };

  return (
    <>
      {email ? (
        <RowGroup {...section}>
          <Row icon="user" title="Signed in" subtitle={email} />
          <Row icon="log-out" title="Sign out" trailing={null} onPress={() => attempt(signOut)} />
          <Row icon="user-x" title="Delete account" destructive onPress={() => setAsking(true)} />
        </RowGroup>
      ) : (
        <RowGroup {...section}>
          <Row icon="user" title="Sign in" onPress={() => navigation.navigate("SignIn")} />
        </RowGroup>
      )}
      {isAsking && <DeleteAccountDialog onClose={() => setAsking(false)} />}
    </>
  );
}
