import { CatalogueScreen } from '@/components/catalogue/CatalogueScreen';
import { ProductCard } from '@/components/catalogue/ProductCard';
import { ProductSheet } from '@/components/catalogue/ProductSheet';
import { useProductsQuery, useServicesQuery } from '@/store/api/catalogue';

export default function CardProducts() {
  const { data: services = [] } = useServicesQuery({ query: { archived: 'true' } });
  return (
    <CatalogueScreen
      subject="products"
      icon="card-outline"
      query={useProductsQuery()}
      list={(products, edit) =>
        products.map((product) => (
          <ProductCard
            key={product.id}
            product={product}
            serviceName={services.find(({ id }) => id === product.serviceId)?.name}
            onPress={() => edit(product)}
          />
        ))
      }
      editor={(product, close) => (
        <ProductSheet product={product} services={services} onClose={close} />
      )}
    />
  );
}
