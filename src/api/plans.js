import { callServer } from './callServer';

export const planCalls = {
    list: () => callServer('GET', '/plans'),
    save: ({ id, tool, name, inputs, result }) =>
        callServer('PUT', '/plans', { body: { id, tool, name, inputs, result } }),
    remove: (id) => callServer('DELETE', `/plans/${id}`),
};
