// Names that tell layouts apart and claim nothing about them.
const words = (text) => text.trim().split(/\s+/);

const FIRST_WORDS = words(`
    Alpine Ancient Arctic Ashen Autumn Blazing Brass Bronze Calm Cedar Cloudy Coastal Cobalt Copper
    Coral Crystal Daring Desert Distant Eager Ember Emerald Fabled Flint Forest Gentle Gilded Granite
    Hazel Hidden Indigo Lofty Lunar Marble Meadow Midnight Nimble Northern Olive Onyx Polar Proud
    Restless River Royal Sable Saffron Sapphire Solar Summer Thunder Topaz Velvet Wandering Winter
`);
const SECOND_WORDS = words(`
    Albatross Antelope Beaver Bison Buffalo Camel Caribou Cheetah Cobra Condor Cougar Coyote Crane
    Dolphin Elk Ferret Finch Gazelle Gecko Gibbon Griffin Hare Hedgehog Hornet Ibex Iguana Jackal
    Jaguar Kestrel Lemur Leopard Magpie Mammoth Mantis Marten Mongoose Moose Narwhal Ocelot Orca
    Osprey Panda Pelican Puffin Puma Python Rhino Salmon Scorpion Sparrow Swan Toucan Walrus Yak
`);

/** A title for a layout that came without one. The same link always gets the same title. */
export function suggestTitle(linkId) {
    const hash = [...linkId].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) >>> 0, 0);
    const first = FIRST_WORDS[hash % FIRST_WORDS.length];
    const second = SECOND_WORDS[Math.floor(hash / FIRST_WORDS.length) % SECOND_WORDS.length];
    return `${first} ${second}`;
}
