import { useState } from 'react';
import { searchCatalog, type CatalogProduct } from '@/core/catalog';
import { Footnote, ListCard } from '@/design/Card';
import { TextField } from '@/design/fields';
import { PlusIcon, SearchIcon } from '@/design/icons';
import { ListRow } from '@/design/ListRow';
import { Screen } from '@/design/Screen';
import { strings } from '@/i18n/strings';
import { PlusBadge } from '../plus/PlusBadge';
import { usePlusAction } from '../plus/usePlusAction';
import { ROUTE_ICONS } from '../shared/routeIcons';

const text = strings.medications;

interface CatalogScreenProps {
  readonly title: string;
  readonly subtitle?: string;
  /** The product that is being switched from. */
  readonly excludedProductId?: string | null;
  readonly onSelectProduct: (product: CatalogProduct) => void;
  readonly onSelectCustom: (name: string) => void;
}

export function CatalogScreen({
  title,
  subtitle,
  excludedProductId,
  onSelectProduct,
  onSelectCustom,
}: CatalogScreenProps) {
  const [query, setQuery] = useState('');
  const runWithPlus = usePlusAction('customMedications');
  const products = searchCatalog(query).filter(({ id }) => id !== excludedProductId);
  return (
    <Screen title={title} subtitle={subtitle} exit="close">
      <TextField
        isLabelHidden
        label={text.search}
        placeholder={text.search}
        icon={SearchIcon}
        inputMode="search"
        autoCorrect={false}
        value={query}
        onChange={setQuery}
      />
      {products.length === 0 && <Footnote>{text.noMatch(query.trim())}</Footnote>}
      <ListCard>
        {products.map((product) => (
          <ListRow
            key={product.id}
            icon={ROUTE_ICONS[product.route]}
            title={product.name}
            subtitle={text.productDetail(product.ingredient, product.route)}
            onPress={() => onSelectProduct(product)}
          />
        ))}
        <ListRow
          icon={PlusIcon}
          title={text.custom}
          subtitle={text.customDetail}
          trailing={<PlusBadge feature="customMedications" />}
          onPress={() => runWithPlus(() => onSelectCustom(query.trim()))}
        />
      </ListCard>
      <Footnote>{text.trademarkNote}</Footnote>
    </Screen>
  );
}
