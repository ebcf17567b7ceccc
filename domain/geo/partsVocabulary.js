const splitTerms = (text) => text.trim().split(/,\s+/);

/** What drivers type, in British and American English, and the suppliers that can help. */
export const PARTS_VOCABULARY = [
  {
    // Truck workshops are included, because most tyre shops stock car sizes only.
    categories: ['tyres', 'repair'],
    terms: splitTerms(`
      tyre, tire, blowout, puncture, flat, flat tyre, flat tire, retread, recap, remould, tread,
      sidewall, super single, steer tire, drive tire, valve stem, wheel, rim, spare wheel`),
  },
  {
    categories: ['parts', 'repair'],
    terms: splitTerms(`
      parts, spares, air line, air hose, air leak, air bag, air dryer, susie, suzie, glad hand,
      palm coupling, compressor, brake, brake chamber, brake pad, brake shoe, brake disc, rotor,
      drum, caliper, slack adjuster, abs, battery, flat battery, alternator, starter, fuse, wiring,
      pigtail, bulb, lamp, light, headlight, tail light, indicator, belt, fan belt, hose, radiator,
      coolant, antifreeze, water pump, thermostat, filter, oil, fuel pump, injector, turbo, exhaust,
      muffler, dpf, egr, sensor, adblue, def, mirror, wiper, mud flap, mudguard, fender, spring,
      shock absorber, suspension, wheel bearing, wheel seal, wheel nut, lug nut, hub, fifth wheel,
      kingpin, landing gear, landing leg, strap, ratchet, chain, tarp, curtain, engine, gearbox,
      transmission, clutch, axle, differential, driveshaft, propshaft, steering, valve, pump,
      solenoid, actuator, switch, relay, turbocharger, intercooler, manifold, throttle, glow plug,
      fuel line, heater, catalyst, catalytic converter, sender, fuel cap, water separator, cooler,
      regulator, intake, torque converter, gear selector, ignition coil`),
  },
  {
    categories: ['repair'],
    terms: splitTerms(`
      repair, mechanic, fitter, garage, workshop, breakdown, broken down, broke down, recovery, tow,
      towing, wrecker, jump start, won't start, overheating, limp mode, derate, regen,
      warning light, check engine light, diagnostics, welding, windscreen, windshield, tail lift,
      liftgate, reefer, fridge, hydraulics`),
  },
];
