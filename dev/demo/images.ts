import sharp from "sharp";

const IMAGE_EDGE_PIXELS = 800;

const PALETTES = {
  sunrise: {
    sky: ["#fbc88f", "#f2939c"],
    sun: "#fff3ea",
    hills: ["#c9838f", "#8d6486", "#574873"],
  },
  noon: { sky: ["#9fd6ee", "#e4f5e2"], sun: "#ffffff", hills: ["#a5d3b4", "#72b189", "#438660"] },
  sunset: { sky: ["#7c5295", "#fca15e"], sun: "#ffe6b0", hills: ["#b0586a", "#743d5f", "#3c2748"] },
  dusk: { sky: ["#25356b", "#c08073"], sun: "#f1eef0", hills: ["#6a5670", "#423d5c", "#1c2140"] },
  mist: { sky: ["#c3d0da", "#f3eee6"], sun: "#fffdf7", hills: ["#aebfc4", "#7f9ca3", "#4f7279"] },
};

const DRAWINGS = {
  heart: `<path stroke="#e5484d" d="M51 80C30 66 16 52 19 37S42 19 50 37C57 18 79 20 81 36S68 64 48 82"/>`,
  sun: `<path stroke="#f5a524" d="M52 32C39 30 31 41 32 51S42 69 52 68 69 58 68 48 59 32 48 33M50 12V22M77 22L70 29M89 50H79M77 78L70 71M50 89V79M22 77L29 70M11 49H21M23 22L30 29"/>
    <path stroke="#171717" d="M44 46V47M56 46V47M43 55Q50 62 58 55"/>`,
  teacup: `<path stroke="#12a594" d="M24 45Q46 43 68 45C68 66 60 77 46 77S24 66 24 45M68 51C84 47 84 68 64 67M20 83Q46 87 73 83"/>
    <path stroke="#8b8d98" d="M38 35C32 28 44 25 38 17M54 35C48 28 60 25 54 17"/>`,
  tent: `<path stroke="#f76b15" d="M15 78L44 32L74 78M44 34V52M33 78L44 52L55 78"/>
    <path stroke="#30a46c" d="M8 80Q50 76 92 81"/>
    <path stroke="#f5a524" d="M78 14C64 18 67 38 83 35C75 31 74 21 78 14M20 24V24.1M34 14V14.1M56 18V18.1M86 52V52.1"/>`,
};

export type PaletteName = keyof typeof PALETTES;
export type DrawingName = keyof typeof DRAWINGS;

const loadSvg = (content: string) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_EDGE_PIXELS}" height="${IMAGE_EDGE_PIXELS}" viewBox="0 0 100 100">${content}</svg>`,
    ),
  );

/** The ridge is the sum of two sine waves, shifted by `phase`. */
const formatHill = ({ color, top, phase }: { color: string; top: number; phase: number }) => {
  const ridge = Array.from(
    { length: 101 },
    (_, x) => `${x},${top + 5 * Math.sin(x / 15 + phase) + 2 * Math.sin(x / 8 + phase * 2)}`,
  );
  return `<polygon fill="${color}" points="0,100 ${ridge.join(" ")} 100,100"/>`;
};

/** Returns a JPEG of hills under a sun. Each `seed` gives other ridges and another sun position. */
export const renderLandscape = (paletteName: PaletteName, seed: number) => {
  const { sky, sun, hills } = PALETTES[paletteName];
  const sunCenter = `cx="${50 + 26 * Math.sin(seed * 2.4)}" cy="${36 + 8 * Math.cos(seed)}"`;
  const hillShapes = hills.map((color, index) =>
    formatHill({ color, top: 60 + index * 11, phase: seed * 1.7 + index * 2.2 }),
  );
  return loadSvg(`
    <linearGradient id="sky" x2="0" y2="0.7">
      <stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/>
    </linearGradient>
    <rect width="100" height="100" fill="url(#sky)"/>
    <circle ${sunCenter} r="13" fill="${sun}" opacity="0.15"/>
    <circle ${sunCenter} r="8.5" fill="${sun}"/>
    ${hillShapes.join("")}`)
    .jpeg({ quality: 95 })
    .toBuffer();
};

export const renderDrawing = (name: DrawingName) =>
  loadSvg(`
    <rect width="100" height="100" fill="#ffffff"/>
    <g fill="none" stroke-width="3" stroke-linecap="round" stroke-linejoin="round">${DRAWINGS[name]}</g>`)
    .png()
    .toBuffer();
