export const ALBUM_NAMES = ["Travel", "Everyday", "Pets", "Studio"];
export const HOME_CITY = "Lisbon";
export const TRAVEL_CITIES = ["Porto", "Bilbao", "San Sebastián", "Kraków", "Kyoto", "Oviedo"];

/** The regions of a square photo that stamps show, as fractions of its side. */
export const CROP_RECTS = [
  { x: 0, y: 0, w: 1, h: 1 },
  { x: 0.04, y: 0.06, w: 0.66, h: 0.66 },
  { x: 0.32, y: 0.3, w: 0.66, h: 0.66 }
];

/** One subject per file in assets/photos. */
export const PHOTO_SUBJECTS = [
  {
    photoName: "sunset",
    albumName: "Everyday",
    captions: ["Stayed until the light ran out", "The long way home", "Golden hour, again"]
  },
  {
    photoName: "dogs",
    albumName: "Pets",
    captions: ["Best friends on patrol", "Nobody wanted to go inside 🐾", "Morning walk"]
  },
  {
    photoName: "mountains",
    albumName: "Travel",
    captions: [
      "Worth every step",
      "Above the clouds by nine",
      "Six hours up, two sandwiches, one wrong turn and the best view of the year"
    ]
  },
  {
    photoName: "fig",
    albumName: "Studio",
    captions: ["Still life before breakfast", "From Saturday’s market", "Colour study"]
  },
  {
    photoName: "stream",
    albumName: "Travel",
    captions: ["Cold feet, clear head", "We heard it before we saw it", "Picnic spot"]
  },
  {
    photoName: "dandelion",
    albumName: null,
    captions: ["Made a wish", "Small things", "Found by the bus stop"]
  },
  {
    photoName: "brushes",
    albumName: "Studio",
    captions: ["Painting class, week three", "A good kind of mess", "Rainy afternoon project"]
  },
  {
    photoName: "autumn",
    albumName: "Travel",
    captions: ["The forest was showing off", "Quiet trail with Mum", "Crunchy underfoot 🍂"]
  },
  {
    photoName: "drum",
    albumName: "Everyday",
    captions: ["Friday at the corner café", "A slow evening", "Here’s to us"]
  }
];

// A wall item is [x, y, rotationDeg].
export const WALL_LAYOUTS = [
  {
    name: "Favorites",
    items: [
      [0.26, 0.16, -7],
      [0.71, 0.2, 6],
      [0.3, 0.41, 4],
      [0.73, 0.46, -5],
      [0.25, 0.67, -4],
      [0.68, 0.73, 9],
      [0.4, 0.86, -2]
    ]
  },
  {
    name: "Out of doors",
    items: [
      [0.32, 0.22, 5],
      [0.68, 0.42, -8],
      [0.31, 0.6, -3],
      [0.66, 0.8, 6]
    ]
  }
];

export const SCRAPBOOK_LAYOUTS = [
  {
    title: "A week in the mountains",
    pages: [
      [
        { kind: "text", text: "A week in the mountains", x: 0.5, y: 0.12, scale: 1.2 },
        { kind: "stamp", x: 0.64, y: 0.4, rotationDeg: 6, scale: 1.1 },
        { kind: "stamp", x: 0.31, y: 0.65, rotationDeg: -7 },
        { kind: "signature", x: 0.72, y: 0.87, rotationDeg: -4 }
      ],
      [
        { kind: "stamp", x: 0.5, y: 0.38, rotationDeg: 3, scale: 1.5 },
        { kind: "text", text: "No signal, no plans. We walked until dusk.", x: 0.5, y: 0.78 }
      ],
      [
        { kind: "stamp", x: 0.3, y: 0.24, rotationDeg: -5, scale: 0.9 },
        { kind: "stamp", x: 0.7, y: 0.42, rotationDeg: 6, scale: 0.9 },
        { kind: "stamp", x: 0.34, y: 0.66, rotationDeg: 2, scale: 0.9 },
        { kind: "text", text: "Same time next year?", x: 0.58, y: 0.9, rotationDeg: -3 }
      ]
    ]
  },
  {
    title: "Little things",
    pages: [
      [
        { kind: "stamp", x: 0.5, y: 0.42, rotationDeg: -4, scale: 1.4 },
        { kind: "text", text: "Little things", x: 0.5, y: 0.8, scale: 1.3 }
      ]
    ]
  }
];
