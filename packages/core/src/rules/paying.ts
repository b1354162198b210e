export const PROHIBITED_ITEMS =
  'loose lithium batteries, aerosols, flammables, alcohol, firearms, cash, tobacco or cannabis';
