import { NIGHT_CURVE, NIGHT_TRACE } from '@cwm/core';
import type { ReactElement } from 'react';

const RED_AS_GREY = '1 0 0 0 0  1 0 0 0 0  1 0 0 0 0  0 0 0 1 0';
const CURVE = NIGHT_CURVE.join(' ');

/** Gives any street tile the colours that `nightTwinOf` gives one on a phone. */
export function NightFilter(): ReactElement {
  return (
    <svg aria-hidden width={0} height={0} style={{ position: 'absolute' }}>
      <filter id="night-streets" x={0} y={0} width={1} height={1} colorInterpolationFilters="sRGB">
        <feColorMatrix values={RED_AS_GREY} />
        <feComponentTransfer>
          <feFuncR type="table" tableValues={CURVE} />
          <feFuncG type="table" tableValues={CURVE} />
          <feFuncB type="table" tableValues={CURVE} />
        </feComponentTransfer>
        <feComposite in2="SourceGraphic" operator="arithmetic" k2={1 - NIGHT_TRACE} k3={NIGHT_TRACE} />
      </filter>
    </svg>
  );
}
