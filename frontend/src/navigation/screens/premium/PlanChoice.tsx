import type { ProductId } from "@workout/engine/account";
import { OptionCard, Stack } from "@/components/ui";
import { PLAN_LABELS } from "@/constants/premium";
import type { StoreProduct } from "@/services/billingService";

export function priceLine({ productId, displayPrice }: StoreProduct): string {
  return `${displayPrice} a ${productId === "premium_yearly" ? "year" : "month"}`;
}

function monthlyEquivalent({ price, currencyCode }: StoreProduct): string {
  const money = { style: "currency", currency: currencyCode, currencyDisplay: "narrowSymbol" } as const;
  return `${(price / 12).toLocaleString(undefined, money)} a month`;
}

interface Props {
  products: StoreProduct[];
  selected: ProductId;
  onSelect: (productId: ProductId) => void;
}

export function PlanChoice({ products, selected, onSelect }: Props) {
  return (
    <Stack role="radiogroup" aria-label="Plan">
      {products.map((product) => (
        <OptionCard
          key={product.productId}
          title={PLAN_LABELS[product.productId]}
          hint={
            product.productId === "premium_yearly"
              ? `${priceLine(product)} (${monthlyEquivalent(product)})`
              : priceLine(product)
          }
          selected={product.productId === selected}
          onPress={() => onSelect(product.productId)}
        />
      ))}
    </Stack>
  );
}
