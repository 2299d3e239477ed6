import { useIsFocused, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import type { ProductId } from "@workout/engine/account";
import { useEffect, useState } from "react";
import { PremiumNotices } from "@/components/premium/PremiumNotices";
import { Button, Card, InlineError, Screen, Stack, Text } from "@/components/ui";
import { PLATFORM } from "@/constants/platform";
import { FEATURE_WORDING } from "@/constants/premium";
import type { BillingFailure, StoreProduct } from "@/services/billingService";
import { haptics } from "@/services/haptics";
import { attempt } from "@/stores/attempt";
import type { PremiumFeature } from "@/stores/gate";
import { openLink } from "@/stores/links";
import { useNetwork } from "@/stores/network";
import { usePremium } from "@/stores/premium";
import { useLogin } from "@/stores/login";
import { loadProducts, purchase, refreshEntitlement } from "@/stores/subscription";
import { showToast } from "@/stores/toast";
import { PlanChoice, priceLine } from "./PlanChoice";
import { SmallPrint } from "./SmallPrint";
import { TierTable } from "./TierTable";
import { useRestore } from "./useRestore";

const { subscriptionsUrl } = PLATFORM;

const SETBACKS = {
  pending: "The store has not confirmed your purchase yet. Premium unlocks by itself once it does.",
  cancelled: "The purchase was cancelled. You have not been charged.",
  unavailable: "The store cannot be reached. Check your connection and try again.",
  suspended: `Your subscription is paused or waiting for a payment. Resume it in ${PLATFORM.store}; there is no need for a second one.`,
  failed: "The purchase did not go through. Try again.",
};

/** The plans on sale, yearly first. They are asked for again when the connection changes. */
function useProducts() {
  const isOnline = useNetwork((network) => network.isOnline);
  const [tries, setTries] = useState(0);
  const [answer, setAnswer] = useState<StoreProduct[] | BillingFailure>([]);
  useEffect(() => void loadProducts().then(setAnswer), [isOnline, tries]);
  return {
    products: "error" in answer ? null : [...answer].sort((a, b) => b.price - a.price),
    reload: () => setTries(tries + 1),
  };
}

export function PaywallScreen({ route }: StaticScreenProps<{ feature?: PremiumFeature }>) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isPremium = usePremium((premium) => premium.isPremium);
  const isSignedIn = useLogin(({ login }) => login !== null);
  const { products, reload } = useProducts();
  const [choice, setChoice] = useState<ProductId | null>(null);
  const [isBuying, setBuying] = useState(false);
  const [setback, setSetback] = useState<string | null>(null);
  const { isRestoring, restore } = useRestore(setSetback);
  const product = products?.find(({ productId }) => productId === choice) ?? products?.[0];
  const { name, pitch } = FEATURE_WORDING[route.params.feature ?? "plan"];

  // Premium can also arrive by a restore, a sign-in or a late approval.
  useEffect(() => {
    if (!isPremium || !isFocused) return;
    haptics.success();
    showToast("Premium is unlocked.");
    navigation.goBack();
  }, [isPremium, isFocused, navigation]);

  async function buy(productId: ProductId) {
    setSetback(null);
    setBuying(true);
    // If a paid purchase cannot be stored, a retry asks the store about it and does not buy again.
    const outcome = await purchase(productId).catch(() => attempt(refreshEntitlement).then(() => null));
    if (outcome && outcome !== "premium") setSetback(SETBACKS[outcome]);
    setBuying(false);
  }

  const footer = (
    <>
      {setback && !isPremium ? <InlineError message={setback} /> : null}
      {setback === SETBACKS.suspended && subscriptionsUrl ? (
        <Button title="Manage subscription" variant="secondary" onPress={() => openLink(subscriptionsUrl)} />
      ) : null}
      <Button
        title={product ? `Purchase for ${priceLine(product)}` : "Purchase"}
        variant="premium"
        busy={isBuying}
        disabled={!product || isRestoring}
        onPress={() => product && buy(product.productId)}
      />
    </>
  );

  return (
    <Screen
      backIcon="close"
      onBack={navigation.goBack}
      headerRight={
        <Button
          title="Restore"
          variant="plain"
          compact
          busy={isRestoring}
          disabled={isBuying}
          onPress={restore}
        />
      }
      footer={footer}
    >
      <Stack>
        <Text variant="overline" color="premium">
          Premium
        </Text>
        <Text variant="hero">{name}</Text>
        <Text color="muted">{pitch}</Text>
      </Stack>
      <PremiumNotices />
      {products && product ? (
        <PlanChoice products={products} selected={product.productId} onSelect={setChoice} />
      ) : (
        <Card>
          <Text color="muted">{products ? "Asking the store for prices…" : SETBACKS.unavailable}</Text>
          {!products && <Button title="Try again" variant="secondary" compact onPress={reload} />}
        </Card>
      )}
      <TierTable />
      {!isSignedIn && (
        <Button
          title="Already subscribed? Sign in"
          variant="secondary"
          compact
          onPress={() => {
            setSetback(null);
            navigation.navigate("SignIn");
          }}
        />
      )}
      <SmallPrint />
    </Screen>
  );
}
