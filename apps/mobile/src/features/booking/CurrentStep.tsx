import { type RouteProp, useRoute } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import type { WizardParams, WizardStep } from '../../data/navigation';
import { BagsStep } from './bags/BagsStep';
import { CollectionStep } from './collection/CollectionStep';
import { FromToStep } from './from-to/FromToStep';
import { RatesStep } from './rates/RatesStep';
import { ReviewStep } from './review/ReviewStep';

const STEPS: Record<WizardStep, ComponentType> = {
  FromTo: FromToStep,
  Bags: BagsStep,
  Collection: CollectionStep,
  Rates: RatesStep,
  Review: ReviewStep,
};

export function CurrentStep(): ReactElement {
  const Step = STEPS[useRoute<RouteProp<WizardParams>>().name];
  return <Step />;
}
