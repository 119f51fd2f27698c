/** About 40 degrees, with the macula and the disc. */
export const MACULAR_FIELD = {center: {x: 1.2, y: -0.1}, radius: 5.4};

/** About 25 degrees, centered near the disc. */
export const DISC_CLOSE_UP_FIELD = {center: {x: 4.1, y: -0.3}, radius: 3.2};
