import { CardQueryFlow } from '@/components/card/CardQueryFlow';
import { StatusScreen } from '@/components/card/StatusScreen';
import { useServices } from '@/providers/ServicesProvider';

export default function CardStatusRoute() {
  const { card } = useServices();

  return (
    <CardQueryFlow
      name="status"
      query={(options) => card.readStatus(options)}
      renderResult={(status) => <StatusScreen status={status} />}
    />
  );
}
