import { useEffect, useState } from 'react';
import { useAdapters } from '../context/adapters.js';
import { INITIAL_SCAN_STATE, startDongleScan } from '../obd/dongleScan.js';

export function useDongleScan() {
  const { bluetooth } = useAdapters();
  const [state, setState] = useState(INITIAL_SCAN_STATE);
  const [scanCount, setScanCount] = useState(1);
  useEffect(() => startDongleScan({ bluetooth, onChange: setState }), [bluetooth, scanCount]);

  function restartScan() {
    setState(INITIAL_SCAN_STATE);
    setScanCount(scanCount + 1);
  }

  return { ...state, restartScan };
}
