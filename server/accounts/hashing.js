import bcrypt from 'bcryptjs';

const COST = 10;

export const hash = (password) => bcrypt.hashSync(password, COST);

export function compare(password, passwordHash) {
    if (passwordHash) return bcrypt.compareSync(password, passwordHash);
    // An unknown email takes as long to refuse as a wrong password.
    hash(password);
    return false;
}
