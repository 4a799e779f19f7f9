import { CardQueryFlow } from '@/components/card/CardQueryFlow';
import { ReadingScreen } from '@/components/card/ReadingScreen';
import { useScreenshotBlock } from '@/hooks/useScreenshotBlock';
import { useServices } from '@/providers/ServicesProvider';

export default function ReadCardRoute() {
  const { card } = useServices();
  useScreenshotBlock();

  return (
    <CardQueryFlow
      name="read"
      query={(options) => card.readCard(options)}
      renderResult={(reading) => <ReadingScreen reading={reading} />}
    />
  );
}
