import { type ChangePreview, formatDelivery, type Trip } from '@luggage/core';
import type { ReactElement } from 'react';
import { Loaded } from '../../components/Loaded';
import type { Loadable } from '../../data/loadable';
import { ChoiceCard } from '../../kit/ChoiceCard';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { tones } from '../../kit/tokens';
import { differenceText, lateText } from './change-text';
import { useChangePreview } from './preview';

interface Props {
  trip: Trip;
  preview: Loadable<ChangePreview>;
  deadline: string | null;
  chosen: string | null;
  onChoose: (serviceCode: string) => void;
}

/** The whole change at each speed. If it is refused at this one, the others can still be chosen by name. */
export function SpeedPart({ trip, preview, deadline, chosen, onChoose }: Props): ReactElement {
  const unchanged = useChangePreview(trip.id, preview.failure ? {} : null);
  const priced = !preview.failure;
  return (
    <Loaded query={priced ? preview : unchanged} what="the speeds">
      {({ services }) => (
        <Stack role="radiogroup" aria-label="Speed">
          {services.map(({ serviceCode, serviceName, estDeliveryDate, dueBy, differenceCents }) => {
            const late = priced && lateText(estDeliveryDate, deadline);
            return (
              <ChoiceCard
                key={serviceCode}
                title={serviceName}
                note={priced ? `Arrives ${formatDelivery(estDeliveryDate, dueBy)}` : undefined}
                chosen={serviceCode === chosen}
                onPress={() => onChoose(serviceCode)}
                testID={`speed-${serviceCode}`}
              >
                {late && (
                  <Text variant="note" color={tones.trouble.text}>
                    {late}
                  </Text>
                )}
                {priced && <Text variant="strong">{differenceText(differenceCents)}</Text>}
              </ChoiceCard>
            );
          })}
        </Stack>
      )}
    </Loaded>
  );
}
