export const BODY_CODES = {
  B0001: ['Driver’s airbag, first stage: faulty', 'repair'],
  B0002: ['Driver’s airbag, second stage: faulty', 'repair'],
  B0010: ['Passenger’s airbag, first stage: faulty', 'repair'],
};
