import { router } from 'expo-router';
import {
  describeProduct,
  drugCredits,
  getDoseUnit,
  getProductRoute,
  type DrugProduct,
} from '../../domain/catalog/drugProducts';
import { findActiveDuplicate } from '../../domain/medicines/medication';
import { useDrugCatalog } from '../../hooks/useDrugCatalog';
import { useMedicines } from '../../hooks/useTreatment';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { CatalogSearch } from './CatalogSearch';

function openProduct(product: DrugProduct) {
  const { name, receiptCode: drugCode, strength, isOtc } = product;
  const unit = getDoseUnit(product);
  const route = getProductRoute(product);
  const otc = isOtc ? 'true' : undefined;
  const params = { name, drugCode, strength, unit, route, otc, source: 'database' };
  router.push({ pathname: '/medicine/edit', params });
}

const openManualEntry = (name: string) =>
  router.push({ pathname: '/medicine/edit', params: { name, source: 'manual' } });

export function DrugSearch() {
  const medications = useMedicines().data?.medications;
  const { index, fabryProducts, pastProducts } = useDrugCatalog(medications);

  function renderProduct(product: DrugProduct) {
    const { name, receiptCode } = product;
    const duplicate = findActiveDuplicate(medications ?? [], { name, drugCode: receiptCode });
    return (
      <ListRow
        key={receiptCode ?? name}
        title={name}
        subtitle={describeProduct(product)}
        trailing={duplicate && <Badge label="使用中" tone="primary" />}
        onPress={() => openProduct(product)}
      />
    );
  }

  return (
    <CatalogSearch
      index={index}
      label="お薬の名前や成分"
      placeholder="お薬の名前や成分"
      suggestions={[
        { title: '以前に使ったお薬', items: pastProducts },
        { title: 'ファブリー病のお薬', items: fabryProducts },
      ]}
      renderItem={renderProduct}
      onManualEntry={openManualEntry}
      credits={drugCredits}
    />
  );
}
