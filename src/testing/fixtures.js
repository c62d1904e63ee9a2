export const layoutOf = (changes) => ({
    id: '6f1c2f0e-8a55-4c4e-9a57-3f0d6f0a0001',
    village: 'main',
    level: 12,
    hall: 12,
    category: 'war',
    title: 'Amber Falcon',
    traits: ['anti-air'],
    credit: 'cocbases.com',
    imageUrl: null,
    thumbUrl: null,
    gameLink:
        'https://link.clashofclans.com/en?action=OpenLayout&id=TH12%3AHV%3AAAAAKAAAAAGCfD7FVIDJPzpnuQZY4VQ1',
    copyCount: 4,
    state: 'published',
    publishedAt: '2026-03-05T12:00:00.000Z',
    version: 1,
    ...changes,
});
