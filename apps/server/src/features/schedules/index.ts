import type { Feature } from '../feature';
import { comingChargeMail, decisionMail, lowerPriceMail, planMail } from './mails';

export const schedulesFeature: Feature = {
  mails: [planMail, comingChargeMail, lowerPriceMail, decisionMail],
};
