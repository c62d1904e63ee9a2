/* A shared address before any script has loaded, in the colours and measures of src/theme. */
body {
    margin: 0;
}
.plain {
    --ground: #ecf0f1;
    --card: #fff;
    --bar: #2c3e50;
    --ink: #2c3e50;
    --soft: #546574;
    --sunken: #e1e7ea;
    --line: #d5dcdf;
    --primary: #6e34db;
    flex: 1;
    min-width: 0;
    display: flex;
    flex-direction: column;
    background: var(--ground);
    color: var(--ink);
    font:
        16px/1.4 -apple-system,
        BlinkMacSystemFont,
        'Segoe UI',
        Roboto,
        Helvetica,
        Arial,
        sans-serif;
    overflow-wrap: anywhere;
}
@media (prefers-color-scheme: dark) {
    .plain {
        --ground: #2c3e50;
        --card: #34495e;
        --bar: #22303f;
        --ink: #f4f7f8;
        --soft: #c3ccd3;
        --sunken: #26364a;
        --line: #4a6078;
        --primary: #7f4be8;
    }
}
.plain * {
    box-sizing: border-box;
    margin: 0;
}
.plain header {
    padding: calc(env(safe-area-inset-top) + 20px) 15px 19px;
    background: var(--bar);
    color: #fff;
    font-size: 18px;
    font-weight: 700;
    text-align: center;
}
.plain main,
.plain footer {
    display: grid;
    grid-auto-rows: max-content;
    gap: 15px;
    padding: 15px max(15px, 50% - 325px);
}
.plain main {
    flex: 1;
    overflow: auto;
}
.plain img {
    width: 100%;
    aspect-ratio: 4 / 3;
    max-height: 50vh;
    object-fit: cover;
    border-radius: 12px;
    background: var(--sunken);
}
.plain section {
    display: grid;
    gap: 12px;
    padding: 15px;
    border-radius: 12px;
    background: var(--card);
    box-shadow: 0 2px 6px #0002;
}
.plain h1 {
    font-size: 24px;
    line-height: 1.25;
}
.plain ul {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    padding: 0;
    list-style: none;
}
.plain li {
    padding: 2px 8px;
    border-radius: 4px;
    background: var(--sunken);
    font-size: 12px;
    font-weight: 700;
}
.plain h2 {
    margin-bottom: -8px;
    color: var(--soft);
    font-size: 12px;
}
.plain p {
    font-size: 14px;
    white-space: pre-line;
}
.plain small {
    color: var(--soft);
    font-size: 12px;
    text-align: center;
}
.plain footer {
    padding-block: 8px calc(env(safe-area-inset-bottom) + 8px);
    border-top: 1px solid var(--line);
    background: var(--card);
}
.plain a {
    display: grid;
    place-items: center;
    min-height: 52px;
    padding: 4px 20px;
    border-radius: 8px;
    background: var(--primary);
    color: #fff;
    font-weight: 700;
    text-decoration: none;
}
.plain a:active {
    opacity: 0.7;
}
.plain .link {
    display: flex;
    align-items: center;
    padding: 8px;
}
.plain .link b {
    flex: 1;
    padding-left: 4px;
}
.plain .link img {
    width: 80px;
    border-radius: 8px;
}
.plain .link a {
    flex: none;
}
