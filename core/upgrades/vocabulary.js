/** The main village and the Builder Base, as the tables name them. */
export const REALMS = ['home', 'builder'];

export const HALL_ID = { home: 1000001, builder: 1000034 };
export const BUILDERS_HUT_ID = 1000015;
export const HELPER_ID = { apprentice: 93000000, assistant: 93000001 };

export const QUEUES = ['builders', 'laboratory', 'pets'];

/** The building that does a queue's research. */
export const QUEUE_BUILDING_ID = {
    home: { laboratory: 1000007, pets: 1000068 },
    builder: { laboratory: 1000046 },
};

export const GROUPS = [
    'defense',
    'trap',
    'army',
    'resource',
    'hero',
    'troop',
    'spell',
    'siege',
    'pet',
    'wall',
    'other',
];

/** The most builders that the game gives. */
export const MOST_BUILDERS = { home: 6, builder: 3 };
export const JOB_LIMIT = 20_000;
