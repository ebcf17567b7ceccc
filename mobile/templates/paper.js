export const PAGE_MARGIN_PT = 36;

export const PAPER_SIZES_PT = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

export const REGION_PAPER_SIZES = { UK_EU: 'A4', US: 'Letter' };
