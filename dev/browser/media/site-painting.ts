import { type Brush, createBrush } from './brush';

const WIDTH = 3600;
const HEIGHT = 1800;
const HORIZON = 1080;
const SHADOW = '#2A1F1440';
const PLANT_YELLOW = '#E2A41C';
const STEEL = '#33373B';

function paintDistance({ between, box, fade, haze, oval }: Brush): void {
  box(fade(0, HORIZON, ['#3F7CBD', '#86B3DD', '#E3EAEC']), 0, 0, WIDTH, HORIZON);
  for (let cloud = 0; cloud < 16; cloud++) {
    const [x, y] = [between(0, WIDTH), between(80, 760)];
    for (let puff = 0; puff < 12; puff++) {
      haze('#FFFFFF', x + between(-190, 190), y + between(-30, 30), between(70, 170));
    }
  }
  for (let x = 0; x < WIDTH; x += between(50, 130)) {
    const height = between(80, 270);
    box('#8FA3B566', x, HORIZON - height, between(60, 130), height);
  }
  for (let leaf = 0; leaf < 900; leaf++) {
    const green = `hsl(${between(85, 125)} 20% ${between(28, 42)}%)`;
    oval(green, between(0, WIDTH), HORIZON - between(30, 95), between(12, 30), between(10, 22));
  }
}

function paintGround({ between, box, fade, haze, line, oval }: Brush): void {
  box(fade(HORIZON, HEIGHT, ['#BBA688', '#98805F', '#6F5A41']), 0, HORIZON, WIDTH, HEIGHT);
  for (let x = 0; x < WIDTH; x += 90) box(x % 180 ? '#2B5784' : '#30608F', x, HORIZON - 50, 89, 60);
  for (let patch = 0; patch < 70; patch++) {
    haze(
      patch % 2 ? '#4E3D2A' : '#D6C5A6',
      between(0, WIDTH),
      between(1200, HEIGHT),
      between(90, 260),
    );
  }
  for (let rut = 250; rut < WIDTH; rut += 820) {
    for (const side of [0, 1]) {
      line(
        '#45352426',
        30,
        [rut + 420 + side * 60, 1290],
        [rut + 290 + side * 140, 1500],
        [rut + side * 260, HEIGHT],
      );
    }
  }
  for (let stone = 0; stone < 5000; stone++) {
    const nearness = between(0.03, 1);
    const size = between(1, 6) * nearness + 0.5;
    oval(
      `hsl(33 18% ${between(24, 68)}%)`,
      between(0, WIDTH),
      HORIZON + nearness * (HEIGHT - HORIZON),
      size * 1.5,
      size,
    );
  }
}

/** A concrete frame with its lower floors bricked in, and scaffolding up one end. */
function paintBuilding(brush: Brush, left: number, bays: number, floors: number): void {
  const { between, box, fade, line, shape } = brush;
  const [base, bay, storey, depth] = [1200, 112, 104, 150];
  const right = left + bays * bay + 16;
  const top = base - floors * storey;
  const receded = (y: number): number => y + (HORIZON - y) * 0.2;

  shape(
    SHADOW,
    [left, base],
    [right + depth, receded(base)],
    [right + 420, base + 50],
    [left + 160, base + 70],
  );
  shape(
    '#55585A',
    [right, top],
    [right + depth, receded(top)],
    [right + depth, receded(base)],
    [right, base],
  );
  for (let floor = 0; floor < floors; floor++) {
    const y = base - (floor + 1) * storey;
    for (let x = left; x < right - bay; x += bay) {
      if (floor + between(0, 2) < floors / 2 + 0.5) {
        box(`hsl(15 42% ${between(41, 47)}%)`, x, y, bay, storey);
        for (let course = 0; course < storey; course += 7) box('#E8D9C433', x, y + course, bay, 1);
        box(fade(y, y + storey, ['#9DBBD3', '#1F2E3B']), x + 38, y + 34, 52, 48);
        box('#DDDAD2', x + 34, y + 82, 60, 4);
      } else {
        box(fade(y, y + storey, ['#1E2124', '#6B6E6E']), x, y, bay, storey);
        for (const prop of [44, 80]) box('#B5772F', x + prop, y, 3, storey);
      }
    }
    for (let x = left; x < right; x += bay) box(`hsl(40 7% ${between(64, 72)}%)`, x, y, 16, storey);
    line('#8E8D88', 12, [right, y + 7], [right + depth, receded(y + 7)]);
    box('#00000040', left, y + 16, right - left, 8);
    box('#D3D0C8', left - 8, y, right - left + 16, 16);
  }
  for (let x = left; x < right; x += bay) {
    for (const bar of [2, 8, 14])
      line('#6B4430', 2, [x + bar, top], [x + bar + between(-3, 3), top - between(40, 60)]);
  }

  const [from, to] = [left - 24, left + 2 * bay - 24];
  box('#2F8F6B4D', from, top + storey, to - from, 2 * storey);
  for (let x = from; x <= to; x += bay / 2) line('#C9CFD4', 3, [x, base + 12], [x, top - 30]);
  for (let y = base - storey; y >= top; y -= storey) {
    line('#B9905A', 7, [from, y + 22], [to, y + 22]);
    line('#C9CFD4', 2, [to, y - 18], [from, y - 18], [from, y + 22], [from + bay, y + storey + 12]);
  }
}

function paintCrane({ box, line }: Brush, x: number, top: number): void {
  for (const leg of [x, x + 40])
    line(PLANT_YELLOW, 6, [leg, 1170], [leg, top], [x + 20, top - 130]);
  for (let y = top; y < 1110; y += 60) line('#C48A12', 3, [x, y], [x + 40, y + 30], [x, y + 60]);
  for (const chord of [top, top - 28]) line(PLANT_YELLOW, 5, [x - 680, chord], [x + 240, chord]);
  for (let at = x - 680; at < x + 240; at += 40)
    line('#C48A12', 3, [at, top], [at + 20, top - 28], [at + 40, top]);
  line(STEEL, 2, [x - 480, top - 28], [x + 20, top - 130], [x + 220, top - 28]);
  box('#9C9B96', x + 160, top - 6, 74, 62);
  box('#F0EEE8', x - 46, top + 4, 46, 50);
  box('#27414F', x - 44, top + 10, 28, 28);

  const [hookX, hookY] = [x - 400, top + 110];
  line(
    STEEL,
    2,
    [hookX, top],
    [hookX, hookY],
    [hookX - 60, hookY + 44],
    [hookX + 60, hookY + 38],
    [hookX, hookY],
  );
  line('#8A3B26', 13, [hookX - 105, hookY + 50], [hookX + 105, hookY + 40]);
}

function paintExcavator({ box, fade, line, oval, shape }: Brush, x: number, y: number): void {
  const paint = fade(y - 240, y - 60, ['#F4BC35', '#C4860F']);
  oval(SHADOW, x + 220, y + 4, 290, 26);
  line('#232527', 62, [x + 20, y - 30], [x + 260, y - 30]);
  for (let wheel = 20; wheel <= 260; wheel += 48) oval('#5A5750', x + wheel, y - 30, 18, 18);
  line(PLANT_YELLOW, 34, [x + 200, y - 110], [x + 320, y - 290], [x + 440, y - 310]);
  line('#CE9316', 24, [x + 430, y - 335], [x + 500, y - 100]);
  line('#C9CFD4', 7, [x + 260, y - 100], [x + 325, y - 260]);
  shape(STEEL, [x + 470, y - 110], [x + 535, y - 100], [x + 530, y - 30], [x + 420, y - 10]);
  shape(
    paint,
    [x - 24, y - 66],
    [x - 18, y - 150],
    [x + 110, y - 156],
    [x + 116, y - 246],
    [x + 214, y - 246],
    [x + 250, y - 150],
    [x + 250, y - 66],
  );
  shape(
    fade(y - 240, y - 130, ['#8FB2C9', '#1C2A33']),
    [x + 128, y - 234],
    [x + 206, y - 234],
    [x + 236, y - 140],
    [x + 128, y - 140],
  );
  for (let vent = 0; vent < 5; vent++) box(STEEL, x + 6, y - 134 + vent * 10, 70, 4);
}

function paintContainer({ box, shape }: Brush, x: number, y: number, color: string): void {
  shape(SHADOW, [x, y], [x + 440, y - 24], [x + 560, y + 20], [x + 70, y + 36]);
  box(color, x, y - 170, 380, 170);
  for (let rib = 12; rib < 370; rib += 18) box('#00000030', x + rib, y - 160, 7, 150);
  for (const fill of [color, '#00000059']) {
    shape(fill, [x + 380, y - 170], [x + 440, y - 178], [x + 440, y - 24], [x + 380, y]);
  }
}

function paintBricks({ between, box, oval }: Brush, x: number, y: number): void {
  oval(SHADOW, x + 130, y, 160, 16);
  box('#A9834F', x - 8, y - 18, 216, 16);
  box('#4A2A1E', x, y - 146, 200, 128);
  for (let brick = 0; brick < 40; brick++) {
    box(
      `hsl(14 52% ${between(38, 52)}%)`,
      x + (brick % 5) * 40 + 1,
      y - 145 + Math.floor(brick / 5) * 16,
      38,
      14,
    );
  }
}

function paintPipes({ fade, line, oval }: Brush, x: number, y: number): void {
  oval(SHADOW, x + 180, y, 250, 20);
  for (const [across, up] of [
    [0, 52],
    [106, 52],
    [212, 52],
    [53, 142],
    [159, 142],
  ] as const) {
    const [centreX, centreY] = [x + across, y - up];
    line('#8F8D86', 100, [centreX, centreY], [centreX + 60, centreY - 26]);
    oval('#CBC8BF', centreX, centreY, 52, 52);
    oval(fade(centreY - 40, centreY + 40, ['#1C1D1E', '#66645E']), centreX, centreY, 40, 40);
  }
}

function paintCone({ box, oval, shape }: Brush, x: number, y: number): void {
  oval(SHADOW, x + 36, y + 6, 66, 9);
  box('#26282A', x - 38, y - 4, 76, 11);
  shape('#EC5B1C', [x - 27, y - 4], [x - 5, y - 108], [x + 5, y - 108], [x + 27, y - 4]);
  shape('#F4F2EC', [x - 19, y - 42], [x - 13, y - 72], [x + 13, y - 72], [x + 19, y - 42]);
  shape('#00000026', [x + 8, y - 4], [x + 1, y - 108], [x + 5, y - 108], [x + 27, y - 4]);
}

/** A panorama of a building site, for a computer that has no camera. */
export function paintSite(): ImageBitmap {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const brush = createBrush(canvas);
  paintDistance(brush);
  paintGround(brush);
  paintCrane(brush, 900, 350);
  paintCrane(brush, 2900, 420);
  paintBuilding(brush, 330, 4, 5);
  paintBuilding(brush, 1400, 5, 7);
  paintBuilding(brush, 2420, 7, 4);
  paintContainer(brush, 1020, 1290, '#2E6F8E');
  paintContainer(brush, 2950, 1330, '#A5432C');
  paintExcavator(brush, 1830, 1420);
  paintPipes(brush, 2600, 1460);
  paintPipes(brush, 1330, 1500);
  for (const [x, y] of [
    [440, 1380],
    [670, 1410],
    [3200, 1500],
  ] as const)
    paintBricks(brush, x, y);
  for (let x = 160; x < WIDTH; x += 360) paintCone(brush, x, brush.between(1520, 1620));
  return canvas.transferToImageBitmap();
}
