import {G, Path, Rect} from 'react-native-svg';

import {colors, illustrationColors} from '../../../theme';
import {PhotoPair, SPARKLE_PATH} from './PhotoPair';

const PAGE = {width: 148, height: 208, rx: 7};
const MARGIN = 12;
const SHADOW_SPREADS = [1, 3, 5, 7];

/** Stands for a line of text. */
function TextLine({
  height = 3,
  fill = illustrationColors.mutedInk,
  ...position
}) {
  return <Rect {...position} height={height} rx={height / 2} fill={fill} />;
}

/** Children are placed from the top left margin, in a column 124 wide. */
function Page({transform, children}) {
  return (
    <G transform={transform}>
      {SHADOW_SPREADS.map(spread => (
        <Rect
          key={spread}
          x={-spread}
          y={2 - spread}
          width={PAGE.width + 2 * spread}
          height={PAGE.height + 2 * spread}
          rx={PAGE.rx + spread}
          fill={colors.shadow}
          opacity={0.06}
        />
      ))}
      <Rect {...PAGE} fill={colors.paper} />
      <G transform={`translate(${MARGIN} ${MARGIN})`}>{children}</G>
    </G>
  );
}

function ChecklistLine({x, y, width}) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect width={7} height={7} rx={3.5} fill={illustrationColors.brand} />
      <Path
        d="m2 3.6 1.1 1.1 2-2.2"
        fill="none"
        stroke={colors.paper}
        strokeWidth={0.9}
      />
      <TextLine x={10} y={2} width={width} />
    </G>
  );
}

export function CoverPage({transform}) {
  return (
    <Page transform={transform}>
      <Rect width={16} height={16} rx={4} fill={illustrationColors.brand} />
      <Path d={SPARKLE_PATH} transform="translate(8 8)" fill={colors.paper} />
      <TextLine
        x={21}
        y={6}
        width={42}
        height={4}
        fill={illustrationColors.ink}
      />
      <TextLine x={98} y={3} width={26} height={2.5} />
      <TextLine x={104} y={9} width={20} height={2.5} />
      <TextLine y={28} width={34} fill={illustrationColors.brand} />
      <TextLine y={35} width={88} height={7} fill={illustrationColors.ink} />
      <TextLine y={48} width={58} />
      <PhotoPair roomName="kitchen" y={59} />
      <Rect
        y={125}
        width={124}
        height={23}
        rx={4}
        fill={illustrationColors.panel}
      />
      {[8, 48, 88].map(x => (
        <G key={x}>
          <TextLine
            x={x}
            y={130}
            width={14}
            height={5}
            fill={illustrationColors.brand}
          />
          <TextLine x={x} y={139} width={26} />
        </G>
      ))}
      <ChecklistLine x={0} y={156} width={84} />
      <ChecklistLine x={0} y={167} width={62} />
      <TextLine y={178} width={20} height={7} fill={illustrationColors.flag} />
      <TextLine x={24} y={180} width={72} />
    </Page>
  );
}

export function RoomsPage({transform}) {
  return (
    <Page transform={transform}>
      {['livingRoom', 'kitchen'].map((roomName, index) => (
        <G key={roomName} transform={`translate(0 ${index * 97})`}>
          <TextLine width={40} height={5} fill={illustrationColors.ink} />
          <Rect y={9} width={124} height={1} fill={illustrationColors.brand} />
          <PhotoPair roomName={roomName} y={14} />
          <ChecklistLine x={0} y={80} width={42} />
          <ChecklistLine x={64} y={80} width={36} />
        </G>
      ))}
    </Page>
  );
}
