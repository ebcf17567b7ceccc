export const createVehicle = (reg) => ({ type: 'rigid', reg, odometerUnit: 'km' });

export const createJob = (createdAt) => ({
  pickup: 'Rugby',
  drop: 'Leeds',
  currency: 'GBP',
  rate: '500.00',
  state: 'closed',
  createdAt,
  closedAt: createdAt,
  paidOn: createdAt.slice(0, 10),
});

/** Stores `content` as a file on `phone`, and returns the fields of a vault document with it. */
export async function createDocument(phone, content) {
  const fileId = await phone.files.addFromBase64(Buffer.from(content).toString('base64'));
  return {
    type: 'other',
    pages: [{ fileId, source: 'camera', at: phone.adapters.clock.getNow() }],
  };
}
