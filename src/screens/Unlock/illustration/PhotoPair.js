import {useTranslation} from 'react-i18next';
import {Circle, Ellipse, G, Path, Rect, Text} from 'react-native-svg';

import {colors, fonts, illustrationColors} from '../../../theme';

const PHOTO_SIZE = 60;
const PHOTO_GAP = 4;

export const SPARKLE_PATH = 'M0-5Q.8-.8 5 0 .8 .8 0 5-.8 .8-5 0-.8-.8 0-5Z';

function Kitchen() {
  return (
    <>
      <Rect width={60} height={52} fill={illustrationColors.wall} />
      <Rect y={24} width={60} height={10} fill={illustrationColors.tiles} />
      <Rect x={34} y={6} width={21} height={20} rx={1} fill={colors.paper} />
      <Path d="M36 8h8v16h-8zM45 8h8v16h-8z" fill={illustrationColors.sky} />
      <Rect y={35} width={60} height={17} fill={illustrationColors.cabinet} />
      <Rect x={7} y={35} width={18} height={17} fill={colors.paper} />
      <Rect
        x={9}
        y={40}
        width={14}
        height={9}
        rx={1}
        fill={illustrationColors.worktop}
      />
      <Rect y={33} width={60} height={2.5} fill={illustrationColors.worktop} />
      <Path
        d="M42 36v16M39 39v4M45 39v4M46 33v-4a2 2 0 0 0-4 0"
        fill="none"
        stroke={illustrationColors.worktop}
        strokeWidth={0.9}
      />
    </>
  );
}

function LivingRoom() {
  return (
    <>
      <Rect width={60} height={52} fill={illustrationColors.wall} />
      <Rect x={22} y={16} width={17} height={11} rx={1} fill={colors.paper} />
      <Path d="m24 25 4-6 3 4 2-2 4 4z" fill={illustrationColors.cabinet} />
      <Rect
        x={12}
        y={32}
        width={36}
        height={14}
        rx={3}
        fill={illustrationColors.sofa}
      />
      <Rect
        x={8}
        y={39}
        width={44}
        height={11}
        rx={3}
        fill={illustrationColors.sofa}
      />
      <Rect
        x={16}
        y={35}
        width={9}
        height={7}
        rx={2}
        fill={illustrationColors.cushion}
      />
      <Rect x={35} y={35} width={9} height={7} rx={2} fill={colors.paper} />
      <Path
        d="M12 50h2v2h-2zM46 50h2v2h-2z"
        fill={illustrationColors.worktop}
      />
    </>
  );
}

const ROOMS = {kitchen: Kitchen, livingRoom: LivingRoom};

function Stains() {
  return (
    <G fill={illustrationColors.stain}>
      <Rect width={PHOTO_SIZE} height={PHOTO_SIZE} opacity={0.32} />
      <G opacity={0.55}>
        <Ellipse cx={20} cy={56} rx={9} ry={2} />
        <Ellipse cx={44} cy={55} rx={4} ry={1.3} />
        <Circle cx={13} cy={27} r={2.6} />
        <Circle cx={18} cy={30} r={1.3} />
        <Circle cx={9} cy={22} r={1} />
        <Ellipse cx={32} cy={44} rx={2.6} ry={3.4} />
      </G>
    </G>
  );
}

function Sparkles() {
  return (
    <G fill={colors.paper}>
      <Path d={SPARKLE_PATH} transform="translate(31 44) scale(.9)" />
      <Path d={SPARKLE_PATH} transform="translate(50 56) scale(.6)" />
    </G>
  );
}

function RoomPhoto({roomName, slot, x}) {
  const {t} = useTranslation();
  const Room = ROOMS[roomName];
  const isBefore = slot === 'before';
  return (
    <G transform={`translate(${x} 0)`}>
      <Rect
        width={PHOTO_SIZE}
        height={PHOTO_SIZE}
        fill={illustrationColors.floor}
      />
      <Room />
      {isBefore ? <Stains /> : <Sparkles />}
      <Rect
        x={3}
        y={3}
        width={28}
        height={9}
        rx={4.5}
        fill={isBefore ? illustrationColors.ink : illustrationColors.brand}
      />
      <Text
        x={17}
        y={9.4}
        fill={colors.paper}
        fontFamily={fonts.bold}
        fontSize={5.2}
        textAnchor="middle">
        {t(`common.slot.${slot}`).toUpperCase()}
      </Text>
    </G>
  );
}

/** @param {keyof typeof ROOMS} props.roomName */
export function PhotoPair({roomName, y}) {
  return (
    <G transform={`translate(0 ${y})`}>
      <RoomPhoto roomName={roomName} slot="before" x={0} />
      <RoomPhoto roomName={roomName} slot="after" x={PHOTO_SIZE + PHOTO_GAP} />
    </G>
  );
}
