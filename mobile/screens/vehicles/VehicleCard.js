export function VehicleCard() {
  return null;
}
