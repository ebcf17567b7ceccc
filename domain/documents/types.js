// `holder` is driver, vehicle or operator. `presetCode` names the deadline that an expiry creates.
// `roadside` is "always" or "abroad" when an officer asks for the document. A vehicle's document is
// needed for the truck, and with `isForTrailers` for the trailer too.
const OTHER_TYPE = { code: 'other', label: 'Other document', holder: 'driver' };

export const DOCUMENT_TYPES = {
  UK_EU: [
    {
      code: 'driving_licence',
      label: 'Driving licence',
      holder: 'driver',
      presetCode: 'hgv_licence',
      roadside: 'always',
    },
    {
      code: 'cpc_card',
      label: 'Driver CPC card',
      holder: 'driver',
      presetCode: 'driver_cpc',
      roadside: 'always',
    },
    {
      code: 'driver_card',
      label: 'Tachograph driver card',
      holder: 'driver',
      presetCode: 'driver_card',
      roadside: 'always',
    },
    { code: 'passport', label: 'Passport', holder: 'driver', roadside: 'abroad' },
    {
      code: 'mot_certificate',
      label: 'MOT certificate',
      holder: 'vehicle',
      presetCode: 'mot',
      roadside: 'always',
      isForTrailers: true,
    },
    {
      code: 'motor_insurance',
      label: 'Motor insurance certificate',
      holder: 'operator',
      presetCode: 'motor_insurance',
      roadside: 'always',
    },
    {
      code: 'goods_in_transit',
      label: 'Goods in transit policy',
      holder: 'operator',
      presetCode: 'goods_in_transit',
    },
    { code: 'o_licence', label: 'Operator’s licence', holder: 'operator', presetCode: 'o_licence' },
    {
      code: 'community_licence',
      label: 'UK Licence for the Community',
      holder: 'operator',
      roadside: 'abroad',
    },
    OTHER_TYPE,
  ],
  US: [
    { code: 'cdl', label: 'CDL', holder: 'driver', presetCode: 'cdl', roadside: 'always' },
    {
      code: 'medical_card',
      label: 'Medical card',
      holder: 'driver',
      presetCode: 'medical_card',
      roadside: 'always',
    },
    {
      code: 'cab_card',
      label: 'Registration or cab card',
      holder: 'vehicle',
      presetCode: 'irp',
      roadside: 'always',
    },
    {
      code: 'annual_inspection',
      label: 'Annual inspection report',
      holder: 'vehicle',
      presetCode: 'annual_inspection',
      roadside: 'always',
      isForTrailers: true,
    },
    {
      code: 'liability_insurance',
      label: 'Proof of liability insurance',
      holder: 'operator',
      presetCode: 'liability_insurance',
      roadside: 'always',
    },
    {
      code: 'ifta_license',
      label: 'IFTA license',
      holder: 'operator',
      presetCode: 'ifta_license',
      roadside: 'always',
    },
    { code: 'eld_instructions', label: 'ELD instructions', holder: 'operator', roadside: 'always' },
    {
      code: 'cargo_insurance',
      label: 'Cargo insurance certificate',
      holder: 'operator',
      presetCode: 'cargo_insurance',
    },
    { code: 'operating_authority', label: 'Operating authority', holder: 'operator' },
    OTHER_TYPE,
  ],
};

export const TYPES_BY_CODE = new Map(
  Object.values(DOCUMENT_TYPES)
    .flat()
    .map((type) => [type.code, type]),
);

export const findDocumentType = (code) => TYPES_BY_CODE.get(code);

export const getDocumentTitle = ({ title, type }) => title ?? findDocumentType(type).label;
