/** Intercepts the point multiplications on the FakeCard's default curve, on both sides. */
import type { WeierstrassPoint } from '@noble/curves/abstract/weierstrass.js';

import { DEFAULT_PACE_INFO } from '@/core/card/profile';
import { findCurveByParameterId } from '@/core/cms/curves';

type Point = WeierstrassPoint<bigint>;

/** noble freezes its objects, so each is extended in place of a spy. */
function overrideMembers<Target extends object>(target: Target, members: Partial<Target>): Target {
  return Object.create(target, Object.getOwnPropertyDescriptors(members)) as Target;
}

/** `multiply` receives noble's own point. Returns the function that ends the interception. */
export function interceptMultiplication(multiply: (point: Point, scalar: bigint) => Point) {
  const curve = findCurveByParameterId(DEFAULT_PACE_INFO.parameterId);
  if (!curve) throw new Error('The default PACE curve is missing from CURVES');

  const wrapPoint = (point: Point): Point =>
    overrideMembers(point, {
      multiply: (scalar) => wrapPoint(multiply(point, scalar)),
      add: (other) => wrapPoint(point.add(other)),
    });
  const { Point: Original } = curve.ecdsa;
  const Point = overrideMembers(Original, {
    BASE: wrapPoint(Original.BASE),
    fromAffine: (coordinates) => wrapPoint(Original.fromAffine(coordinates)),
    fromBytes: (bytes) => wrapPoint(Original.fromBytes(bytes)),
  });
  const replacement = jest.replaceProperty(curve, 'ecdsa', overrideMembers(curve.ecdsa, { Point }));
  return () => replacement.restore();
}

/** Seeded taps repeat one handshake, which would otherwise take most of a test's time. */
export function cacheMultiplications(): void {
  const products = new Map<string, Point>();
  interceptMultiplication((point, scalar) => {
    const key = `${point.X} ${point.Y} ${point.Z} ${scalar}`;
    const product = products.get(key) ?? point.multiply(scalar);
    products.set(key, product);
    return product;
  });
}
