import { TYPE_SIZE } from '../../../theme';
import UnitGrid, { longestWordOf } from '../UnitGrid';

const LONG_WORD = 13;

/** One long German name would otherwise cost every row a column. */
export const tileFontSizeOf = (name) =>
    TYPE_SIZE.caption - (longestWordOf(name) >= LONG_WORD ? 2 : 0);

/** UnitTiles in columns. `names` holds every text that they show. */
export default function TileGrid(props) {
    return <UnitGrid fontSizeOf={tileFontSizeOf} beside={4} least={78} {...props} />;
}
