/** From Home to the Bags step. */
export async function openWizard(app, { toAddressId }) {
  await app.tap('ship-luggage');
  await app.tap(`to-${toAddressId}`);
  await app.tap('continue-FromTo');
}

export async function addBox(app) {
  await app.tap('add-custom');
  const box = { lengthIn: '20', widthIn: '16', heightIn: '12', weightLb: '40' };
  for (const [field, text] of Object.entries(box)) await app.type(`bag-${field}`, text);
}
