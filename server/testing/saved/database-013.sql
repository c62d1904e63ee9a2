-- The example of migration 008 as release 1.1.0 leaves it, with a row of each new kind. Never edit it:
-- every later release must open it. Both accounts have the password "correct horse".

CREATE TABLE "kysely_migration" ("name" varchar(255) not null primary key, "timestamp" varchar(255) not null);
INSERT INTO "kysely_migration" VALUES ('001-accounts', '2027-01-06T09:56:13.517Z');
INSERT INTO "kysely_migration" VALUES ('002-library', '2027-01-06T09:56:13.534Z');
INSERT INTO "kysely_migration" VALUES ('003-curation', '2027-01-06T09:56:13.538Z');
INSERT INTO "kysely_migration" VALUES ('004-armies', '2027-01-06T09:56:13.547Z');
INSERT INTO "kysely_migration" VALUES ('005-leagues', '2027-01-06T09:56:13.550Z');
INSERT INTO "kysely_migration" VALUES ('006-stats', '2027-01-06T09:56:13.560Z');
INSERT INTO "kysely_migration" VALUES ('007-tallies', '2027-01-06T16:31:17.616Z');
INSERT INTO "kysely_migration" VALUES ('008-console-indexes', '2027-01-06T16:31:17.621Z');
INSERT INTO "kysely_migration" VALUES ('009-records', '2027-01-06T17:43:51.307Z');
INSERT INTO "kysely_migration" VALUES ('010-shelves', '2027-01-06T17:43:51.321Z');
INSERT INTO "kysely_migration" VALUES ('011-submissions', '2027-01-06T17:43:51.325Z');
INSERT INTO "kysely_migration" VALUES ('012-army-videos', '2027-01-06T17:43:51.326Z');
INSERT INTO "kysely_migration" VALUES ('013-accounts-and-clock', '2027-01-06T17:43:51.330Z');

CREATE TABLE "kysely_migration_lock" ("id" varchar(255) not null primary key, "is_locked" integer default 0 not null);
INSERT INTO "kysely_migration_lock" VALUES ('migration_lock', 0);

CREATE TABLE "users" ("id" text not null primary key, "email" text not null unique, "passwordHash" text not null, "displayName" text not null, "role" text default 'player' not null, "language" text default 'system' not null, "theme" text default 'system' not null, "adFree" integer default 0 not null, "createdAt" text not null, "lastDeletedVersion" integer default 0 not null);
INSERT INTO "users" VALUES ('0289956c-c8de-4a86-8246-51b93cd19fea', 'ada@example.com', '$2b$10$WyGCgNrj/5a1axwyuPnYkePkhkEWEI.vZuX/Z/Hwq0vWy08b8kg.W', 'Ada', 'player', 'en', 'dark', 1, '2027-03-01T12:00:00.000Z', 0);
INSERT INTO "users" VALUES ('dd1eaf05-2cbf-4e65-893a-c20b0cfaa99c', 'curator@example.com', '$2b$10$ivivcFUaEYIp7DxXusjruelrMOYqiZm3.QNqjP7C5kHrNAwnrRfDO', 'curator', 'curator', 'system', 'system', 0, '2027-03-01T12:00:00.000Z', 0);

CREATE TABLE "sessions" ("tokenHash" text not null primary key, "userId" text not null references "users" ("id") on delete cascade, "expiresAt" text not null);
INSERT INTO "sessions" VALUES ('72011266e54929aac04690ae34c4d206358c1efa6a3b009c2b857e87e0e2cfd5', '0289956c-c8de-4a86-8246-51b93cd19fea', '2027-05-30T12:00:00.000Z');
INSERT INTO "sessions" VALUES ('2a00bccc5035501a4c87832bf1cbb246a036a06f7c036aeaf813dc75e1e58993', 'dd1eaf05-2cbf-4e65-893a-c20b0cfaa99c', '2027-05-30T12:00:00.000Z');
INSERT INTO "sessions" VALUES ('e6a254dcfd4224097bc844e0017cd6cebe179ca74d11b290dcb2c47177eed34b', '0289956c-c8de-4a86-8246-51b93cd19fea', '2027-05-30T13:00:00.000Z');
INSERT INTO "sessions" VALUES ('3626f5d27ef1d3b24799d3c50ed12038bd629537ac67c8916a903cc1035cf341', 'dd1eaf05-2cbf-4e65-893a-c20b0cfaa99c', '2027-05-30T13:00:00.000Z');

CREATE TABLE "favourites" ("userId" text not null references "users" ("id") on delete cascade, "itemType" text not null, "itemId" text not null, "createdAt" text not null, constraint "favourites_key" primary key ("userId", "itemType", "itemId"));
INSERT INTO "favourites" VALUES ('0289956c-c8de-4a86-8246-51b93cd19fea', 'layout', '107c6ed7-c183-4e6a-97cd-e3d5c0983d6e', '2027-03-01T12:00:00.000Z');
INSERT INTO "favourites" VALUES ('0289956c-c8de-4a86-8246-51b93cd19fea', 'army', '09aaf6fa-60a7-444d-982f-7618c32b3169', '2027-03-01T12:00:01.000Z');
INSERT INTO "favourites" VALUES ('0289956c-c8de-4a86-8246-51b93cd19fea', 'layout', 'bb895978-c4da-4138-94b2-323ece0043c2', '2027-03-01T12:00:02.000Z');

CREATE TABLE "pictures" ("id" text not null primary key, "createdAt" text not null, "thumb" bytea not null, "large" bytea not null);
INSERT INTO "pictures" VALUES ('8b1471daa30fd5de219bd7ee60cfe280', '2027-03-01T12:00:00.000Z', X'524946466600000057454250565038205a0000005006009d012aa0005a003e9d4ea44e25a423a2208800b01389696ee17490004f6d88bc416cd3823620a8e7b622f105473db117882a39ed88bc340000fefdb7effa4ba5cd73ffc45a5b9ba83479375e696595d039c88e14000000', X'524946467600000057454250565038206a0000005008009d012aa0005a003e9148a14ca5a42322208800b01209696edff02f40bc01fa01fbff29ea0bec05ce00858e97df375736679af1b5e36bc6d78daf1b5e36bc6d78daf1b5e36bc6cb0000fee9077fc1a050003ffe22e9ef0078fc46e469642e2c0348228360400000');

CREATE TABLE "layouts" ("id" text not null primary key, "gameLink" text not null, "level" integer not null, "searchText" text not null, "copyCount" integer default 0 not null, "state" text not null, "version" integer default 1 not null, "publishedAt" text, "lastCopiedAt" text, "updatedAt" text not null, "linkId" text not null unique, "village" text not null, "hall" integer not null, "category" text not null, "title" text not null, "traits" text not null, "credit" text, "pictureId" text references "pictures" ("id"), "pictureSource" text, "checkedAt" text, "origin" text default 'curator' not null, "note" text default '' not null, "listedOn" text, "lastOpenedAt" text, "isPictured" integer generated always as (case when "pictureId" is null then 0 else 1 end) virtual, "datedAt" text generated always as (coalesce("listedOn", case when origin = 'curator' then substr("publishedAt", 1, 10) end,
            '0000-00-00') || coalesce("publishedAt", '')) virtual, "sentBy" text, "pictureBy" text);
INSERT INTO "layouts" VALUES ('bb895978-c4da-4138-94b2-323ece0043c2', 'https://link.clashofclans.com/en?action=OpenLayout&id=TH12%3AWB%3AAAB0WAAAAMsR-2gyo3vgnBjHrOy_s1LC', 12, 'ring road anti air', 2, 'published', 1, '2027-03-01T12:00:00.000Z', '2027-03-01T12:00:03.000Z', '2027-03-01T12:00:00.000Z', 'TH12:WB:AAB0WAAAAMsR-2gyo3vgnBjHrOy_s1LC', 'main', 12, 'war', 'Ring road', '["anti-air"]', 'Ada', '8b1471daa30fd5de219bd7ee60cfe280', NULL, NULL, 'curator', '', NULL, NULL, NULL, NULL);
INSERT INTO "layouts" VALUES ('107c6ed7-c183-4e6a-97cd-e3d5c0983d6e', 'https://link.clashofclans.com/en?action=OpenLayout&id=TH12%3AWB%3AAABrVwAAAH5UsHtWHq6UOV53TFF6fZEK', 12, 'old moat', 0, 'retired', 2, '2027-03-01T12:00:00.000Z', NULL, '2027-03-01T12:00:03.000Z', 'TH12:WB:AABrVwAAAH5UsHtWHq6UOV53TFF6fZEK', 'main', 12, 'farming', 'Old moat', '[]', NULL, NULL, NULL, NULL, 'curator', '', NULL, NULL, NULL, NULL);
INSERT INTO "layouts" VALUES ('8cb96743-215a-4f01-a401-60c623daac61', 'https://link.clashofclans.com/en?action=OpenLayout&id=TH12%3AWB%3AAACdpQAAAPRy16hk70eBRRyuY4P-6fsK', 12, 'крепость «ω»', 0, 'published', 1, '2027-03-01T12:00:00.000Z', NULL, '2027-03-01T12:00:00.000Z', 'TH12:WB:AACdpQAAAPRy16hk70eBRRyuY4P-6fsK', 'main', 12, 'trophy', 'Крепость «Ω»', '[]', NULL, NULL, NULL, '2027-03-01T12:00:03.000Z', 'curator', '', NULL, NULL, NULL, NULL);
INSERT INTO "layouts" VALUES ('1509ba24-06f7-4da5-9f9c-ec7fd0afac02', 'https://link.clashofclans.com/en?action=OpenLayout&id=TH12%3AWB%3AAAA-nAAAAMstQIDCU39BjUPKDaJfDX1m', 12, '⑫ <war> curator''s draft mind the gap', 0, 'draft', 2, NULL, NULL, '2027-03-01T13:00:00.000Z', 'TH12:WB:AAA-nAAAAMstQIDCU39BjUPKDaJfDX1m', 'main', 12, 'war', 'Curator''s draft', '[]', NULL, NULL, 'https://pictures.example/draft.png', '2027-03-01T13:00:00.000Z', 'curator', 'Mind the gap', NULL, NULL, NULL, NULL);

CREATE TABLE "copies" ("day" text not null, "itemId" text not null, "visitor" text not null, "userId" text references "users" ("id") on delete cascade, constraint "copies_key" primary key ("day", "itemId", "visitor"));
INSERT INTO "copies" VALUES ('2027-03-01', 'bb895978-c4da-4138-94b2-323ece0043c2', '0289956c-c8de-4a86-8246-51b93cd19fea', '0289956c-c8de-4a86-8246-51b93cd19fea');
INSERT INTO "copies" VALUES ('2027-03-01', 'bb895978-c4da-4138-94b2-323ece0043c2', 'guest:fe3e16e3-b4c0-47fc-ba68-927151720997', NULL);
INSERT INTO "copies" VALUES ('2027-03-01', '09aaf6fa-60a7-444d-982f-7618c32b3169', '0289956c-c8de-4a86-8246-51b93cd19fea', '0289956c-c8de-4a86-8246-51b93cd19fea');

CREATE TABLE "seeds" ("name" text not null primary key);
INSERT INTO "seeds" VALUES ('layouts');
INSERT INTO "seeds" VALUES ('armies');

CREATE TABLE "tableRows" ("id" text not null primary key, "tableName" text not null, "key" text not null, "value" text not null, "state" text not null, "version" integer not null, constraint "tableRows_key" unique ("tableName", "key"));
INSERT INTO "tableRows" VALUES ('58011302-1a15-4a06-8872-2784152d5054', 'medalRewards', '48000001', '{"id":48000001,"name":"Bronze League III","medals":[46,44,42,40,38,36,34,32],"bonusSize":50,"sizes":[15,30],"guaranteedBonuses":{"15":1,"30":2},"promoted":3,"demoted":0}', 'published', 1);
INSERT INTO "tableRows" VALUES ('17b00e7b-da3d-4610-888f-580050f14e66', 'medalRewards', '48000002', '{"id":48000002,"name":"Bronze League II","medals":[58,56,54,52,50,48,46,44],"bonusSize":51,"sizes":[15,30],"guaranteedBonuses":{"15":1,"30":2},"promoted":3,"demoted":1}', 'retired', 2);

CREATE TABLE "linkReports" ("layoutId" text not null references "layouts" ("id") on delete cascade, "visitor" text not null, "userId" text references "users" ("id") on delete cascade, constraint "linkReports_key" primary key ("layoutId", "visitor"));
INSERT INTO "linkReports" VALUES ('bb895978-c4da-4138-94b2-323ece0043c2', '0289956c-c8de-4a86-8246-51b93cd19fea', '0289956c-c8de-4a86-8246-51b93cd19fea');

CREATE TABLE "armies" ("id" text not null primary key, "gameLink" text not null, "level" integer not null, "searchText" text not null, "copyCount" integer default 0 not null, "state" text not null, "version" integer default 1 not null, "publishedAt" text, "lastCopiedAt" text, "updatedAt" text not null, "name" text not null, "units" text not null, "difficulty" text not null, "purpose" text not null, "notes" text not null, "origin" text default 'curator' not null, "sentBy" text, "videoUrl" text);
INSERT INTO "armies" VALUES ('09aaf6fa-60a7-444d-982f-7618c32b3169', 'https://link.clashofclans.com/en?action=CopyArmy&army=h0e0_1i3x6-3x1u36x0-36x1-4x4', 4, 'barch raid barbarian archer wall breaker wizard archer barbarian king', 1, 'published', 1, '2027-03-01T12:00:00.000Z', '2027-03-01T12:00:03.000Z', '2027-03-01T12:00:00.000Z', 'Barch Raid', 'Troops: 36× Barbarian, 36× Archer, 4× Wall Breaker
Heroes: Barbarian King (Barbarian Puppet, Rage Vial)
Clan Castle: 3× Wizard, 3× Archer', 'easy', 'farming', 'Funnel: Barbarians first.
Deploy: Archers behind.', 'curator', NULL, NULL);

CREATE TABLE "leagueSeasons" ("clanTag" text not null primary key, "summary" text not null, "readAt" text not null);
INSERT INTO "leagueSeasons" VALUES ('#2PP0LY', '{"id":"2027-03","round":1,"roundCount":1,"isComplete":true,"unreadWars":0,"warSize":3,"position":2,"bestPosition":2,"worstPosition":2,"warsWon":0,"standings":[{"tag":"#2R882UC28","name":"Stone Ravens","stars":16,"destruction":240,"warsWon":1,"position":1,"bestPosition":1,"worstPosition":1},{"tag":"#2PP0LY","name":"Night Lanterns","stars":5,"destruction":220,"warsWon":0,"position":2,"bestPosition":2,"worstPosition":2}],"members":[{"tag":"#29YL9Y9VY","name":"Boltfox","stars":2,"attacks":1,"missedAttacks":0,"mostStars":2},{"tag":"#2JVY9P0PG","name":"Cinderhawk","stars":2,"attacks":1,"missedAttacks":0,"mostStars":2},{"tag":"#20J8JRV0R","name":"Duskwolf","stars":1,"attacks":1,"missedAttacks":0,"mostStars":1}],"leagueId":48000012,"isLeagueReadLate":true}', '2027-03-01T12:00:08.000Z');

CREATE TABLE "follows" ("tag" text not null, "kind" text not null, "id" text not null, "userId" text not null references "users" ("id") on delete cascade, "createdAt" text not null, constraint "follows_key" primary key ("userId", "tag", "kind"));
INSERT INTO "follows" VALUES ('#29YL9Y9VY', 'player', '3cf88171-3431-43da-bfe8-49d5b26b1544', '0289956c-c8de-4a86-8246-51b93cd19fea', '2027-03-01T12:00:08.000Z');
INSERT INTO "follows" VALUES ('#2PP0LY', 'clan', '19178ffc-a559-4ec5-87a5-dea2f466be1a', '0289956c-c8de-4a86-8246-51b93cd19fea', '2027-03-01T12:00:08.000Z');

CREATE TABLE "trackedTags" ("tag" text not null, "kind" text not null, "dueAt" text not null, "name" text, "profile" text, "retries" integer default 0 not null, constraint "trackedTags_key" primary key ("tag", "kind"));
INSERT INTO "trackedTags" VALUES ('#29YL9Y9VY', 'player', '2027-03-02T12:00:08.000Z', 'Boltfox', '{"tag":"#29YL9Y9VY","kind":"player","name":"Boltfox","level":211,"townHallLevel":16,"league":{"id":105000033,"name":"Electro League 33"},"clan":{"tag":"#2PP0LY","name":"Night Lanterns"},"trophies":578,"bestTrophies":5166,"warStars":1884,"donations":1256,"donationsReceived":606,"takenAt":"2027-03-01T12:00:08.000Z","stale":null}', 0);
INSERT INTO "trackedTags" VALUES ('#2PP0LY', 'clan', '2027-03-02T12:00:08.000Z', 'Night Lanterns', '{"tag":"#2PP0LY","kind":"clan","name":"Night Lanterns","level":22,"memberCount":3,"trophies":41000,"warLeague":{"id":48000012,"name":"Crystal League I"},"war":{"state":"inWar","round":null,"startTime":"2027-03-01T08:00:08.000Z","endTime":"2027-03-02T08:00:08.000Z","clan":{"tag":"#2PP0LY","name":"Night Lanterns","stars":4,"destruction":66.66666666666667},"opponent":{"tag":"#2C2RVLVL9","name":"Stone Ravens","stars":6,"destruction":80}},"warProblem":null,"league":{"unknown":null},"members":[{"tag":"#29YL9Y9VY","name":"Boltfox","role":"leader","donations":1256,"trophies":578,"leagueStars":2,"gamesPoints":null,"gamesTotal":73000},{"tag":"#2JVY9P0PG","name":"Cinderhawk","role":"coLeader","donations":810,"trophies":330,"leagueStars":2,"gamesPoints":null,"gamesTotal":166800},{"tag":"#20J8JRV0R","name":"Duskwolf","role":"admin","donations":2206,"trophies":765,"leagueStars":1,"gamesPoints":null,"gamesTotal":57450}],"games":{"startedAt":"2027-02-22T08:00:00.000Z","unknown":"noEarlierReading"},"takenAt":"2027-03-01T12:00:08.000Z","stale":null}', 0);

CREATE TABLE "snapshots" ("tag" text not null, "kind" text not null, "takenAt" text not null, "trophies" integer, "warStars" integer, "donations" integer, "donationsReceived" integer, "memberStats" text, constraint "snapshots_key" primary key ("tag", "kind", "takenAt"));
INSERT INTO "snapshots" VALUES ('#29YL9Y9VY', 'player', '2027-03-01T12:00:08.000Z', 578, 1884, 1256, 606, NULL);
INSERT INTO "snapshots" VALUES ('#2PP0LY', 'clan', '2027-03-01T12:00:08.000Z', 41000, NULL, NULL, NULL, '[{"tag":"#29YL9Y9VY","name":"Boltfox","role":"leader","donations":1256,"trophies":578,"leagueStars":2,"gamesPoints":null,"gamesTotal":73000},{"tag":"#2JVY9P0PG","name":"Cinderhawk","role":"coLeader","donations":810,"trophies":330,"leagueStars":2,"gamesPoints":null,"gamesTotal":166800},{"tag":"#20J8JRV0R","name":"Duskwolf","role":"admin","donations":2206,"trophies":765,"leagueStars":1,"gamesPoints":null,"gamesTotal":57450}]');

CREATE TABLE "reminders" ("userId" text not null references "users" ("id") on delete cascade, "id" text not null, "type" text not null, "clanTag" text, "clanName" text, "opponentName" text, "round" integer, "fireAt" text not null, "leadMinutes" integer not null, "state" text not null, constraint "reminders_key" primary key ("userId", "id"));
INSERT INTO "reminders" VALUES ('0289956c-c8de-4a86-8246-51b93cd19fea', '2a70d5f6-5327-4061-abe1-e9d3dc26f3ea', 'war', '#2PP0LY', 'Night Lanterns', 'Stone Ravens', NULL, '2027-03-02T07:00:08.000Z', 60, 'scheduled');
INSERT INTO "reminders" VALUES ('0289956c-c8de-4a86-8246-51b93cd19fea', 'b1d25758-cad6-4ddc-8281-2bc1c75f4724', 'shield', NULL, NULL, NULL, NULL, '2027-03-01T11:00:00.000Z', 30, 'sent');

CREATE TABLE "armiesTallies" ("level" integer not null, "difficulty" text not null, "purpose" text not null, "count" integer not null, "revision" integer not null, constraint "armiesTallies_key" primary key ("level", "difficulty", "purpose"));
INSERT INTO "armiesTallies" VALUES (4, 'easy', 'farming', 1, 1);

CREATE TABLE "records" ("userId" text not null references "users" ("id") on delete cascade, "kind" text not null, "id" text not null, "fields" text not null, "version" integer default 1 not null, "edits" text default '[]' not null, "copyOf" text, "updatedAt" text not null, constraint "records_key" primary key ("userId", "kind", "id"));
INSERT INTO "records" VALUES ('0289956c-c8de-4a86-8246-51b93cd19fea', 'plans', '004a1181-cd33-4b0d-afc1-7f8d07060082', '{"tool":"medals","name":"March bonuses","inputs":{"section":"clan","league":48000012,"position":1,"stars":8,"bonus":false,"held":0,"goal":0,"warSize":15,"warsWon":1,"roster":[{"id":"#29U8890YY","name":"Frostlynx","stars":2,"attacks":2,"missedAttacks":0},{"id":"#2898QPYV9","name":"Galecrow","stars":6,"attacks":2,"missedAttacks":0},{"id":"#2QP9Y2UJ8","name":"Ironboar","stars":6,"attacks":2,"missedAttacks":0},{"id":"#29VCCU9Q2","name":"Mossfox","stars":6,"attacks":2,"missedAttacks":0},{"id":"#28J0GYG2L","name":"Ashhawk","stars":6,"attacks":2,"missedAttacks":0},{"id":"#2Q2UC8G9L","name":"Boltwolf","stars":6,"attacks":2,"missedAttacks":0},{"id":"#2Q9GVP0PU","name":"Cinderbear","stars":6,"attacks":2,"missedAttacks":0},{"id":"#2U9CGL0GG","name":"Dusklynx","stars":6,"attacks":2,"missedAttacks":0},{"id":"#20922JCV9","name":"Embercrow","stars":6,"attacks":2,"missedAttacks":0},{"id":"#2P9QVR898","name":"Frostboar","stars":6,"attacks":2,"missedAttacks":0},{"id":"#2UVVQ00GR","name":"Galefox","stars":6,"attacks":2,"missedAttacks":0},{"id":"#2PGUG80YY","name":"Ironhawk","stars":6,"attacks":2,"missedAttacks":0},{"id":"#2L20PQR9Y","name":"Mosswolf","stars":6,"attacks":2,"missedAttacks":0},{"id":"#20GCRRGPJ","name":"Ashbear","stars":6,"attacks":2,"missedAttacks":0},{"id":"#2JJLRPUQV","name":"Boltlynx","stars":6,"attacks":2,"missedAttacks":0}],"bonusIds":null,"clanTag":"#2PP0","seasonId":"2027-01","playedLeague":null,"ownTag":null,"followsGame":false,"hasOwnRoster":true},"result":{"medals":3401}}', 1, '[]', NULL, '2027-03-01T12:00:05.000Z');
INSERT INTO "records" VALUES ('0289956c-c8de-4a86-8246-51b93cd19fea', 'plans', '38bdf451-37d9-4cc7-8608-625d8604da56', '{"tool":"potion","name":"Eagle with potions","inputs":{"remaining":"1d 5h","potions":3,"startedAt":"2027-03-01T12:00:00.000Z"},"result":{"seconds":7200}}', 1, '[]', NULL, '2027-03-01T12:00:07.000Z');
INSERT INTO "records" VALUES ('0289956c-c8de-4a86-8246-51b93cd19fea', 'plans', 'be39682e-eb43-4fe6-8e29-baee2b8c279a', '{"tool":"upgrade","name":"Main village","inputs":{"way":"export","lists":{"home":[],"builder":[]},"village":{"takenAt":1803902400000,"home":[{"id":1000000,"level":8,"count":4},{"id":1000001,"level":10,"count":1},{"id":1000002,"level":13,"count":7},{"id":1000003,"level":11,"count":4},{"id":1000004,"level":13,"count":7},{"id":1000005,"level":11,"count":4},{"id":1000006,"level":12,"count":1},{"id":1000007,"level":8,"count":1},{"id":1000008,"level":13,"count":6},{"id":1000009,"level":13,"count":7},{"id":1000010,"level":11,"count":275},{"id":1000011,"level":9,"count":4},{"id":1000012,"level":8,"count":4},{"id":1000013,"level":8,"count":4},{"id":1000014,"level":6,"count":1},{"id":1000015,"level":1,"count":5},{"id":1000019,"level":8,"count":4},{"id":1000020,"level":5,"count":1},{"id":1000021,"level":4,"count":3},{"id":1000023,"level":7,"count":3},{"id":1000024,"level":6,"count":1},{"id":1000026,"level":7,"count":1},{"id":1000027,"level":3,"count":2},{"id":1000028,"level":6,"count":2},{"id":1000029,"level":5,"count":1},{"id":1000032,"level":4,"count":2},{"id":1000064,"level":1,"count":1},{"id":1000070,"level":3,"count":1},{"id":1000071,"level":4,"count":1},{"id":1000093,"level":1,"count":1},{"id":1000106,"level":3,"count":1},{"id":12000000,"level":7,"count":6},{"id":12000001,"level":5,"count":6},{"id":12000002,"level":4,"count":5},{"id":12000005,"level":4,"count":5},{"id":12000006,"level":3,"count":5},{"id":12000008,"level":4,"count":3},{"id":28000000,"level":38,"count":1},{"id":28000001,"level":40,"count":1},{"id":28000006,"level":20,"count":1},{"id":4000000,"level":7,"count":1},{"id":4000001,"level":7,"count":1},{"id":4000002,"level":7,"count":1},{"id":4000003,"level":7,"count":1},{"id":4000004,"level":6,"count":1},{"id":4000005,"level":6,"count":1},{"id":4000006,"level":7,"count":1},{"id":4000007,"level":4,"count":1},{"id":4000008,"level":5,"count":1},{"id":4000009,"level":6,"count":1},{"id":4000010,"level":6,"count":1},{"id":4000011,"level":6,"count":1},{"id":4000012,"level":5,"count":1},{"id":4000013,"level":5,"count":1},{"id":4000015,"level":3,"count":1},{"id":4000017,"level":3,"count":1},{"id":4000022,"level":2,"count":1},{"id":4000023,"level":4,"count":1},{"id":4000024,"level":3,"count":1},{"id":4000195,"level":1,"count":1},{"id":4000196,"level":1,"count":1},{"id":4000197,"level":1,"count":1},{"id":26000000,"level":7,"count":1},{"id":26000001,"level":7,"count":1},{"id":26000002,"level":5,"count":1},{"id":26000003,"level":3,"count":1},{"id":26000005,"level":5,"count":1},{"id":26000009,"level":4,"count":1},{"id":26000010,"level":4,"count":1},{"id":26000011,"level":4,"count":1},{"id":26000016,"level":3,"count":1},{"id":26000017,"level":3,"count":1},{"id":26000028,"level":3,"count":1}],"builder":[],"helpers":{}},"halls":{"home":12,"builder":6},"crews":{"home":5,"builder":2},"options":{"base":"home","builders":null,"builderDiscount":20,"researchDiscount":0,"eventDiscount":0,"potions":0,"apprentice":0,"assistant":0,"sleep":null,"utcOffsetMinutes":0,"leftOutGroups":[],"leftOutItems":[],"startAt":1803902400000}},"result":{"seconds":345600}}', 1, '[]', NULL, '2027-03-01T12:00:04.000Z');
INSERT INTO "records" VALUES ('0289956c-c8de-4a86-8246-51b93cd19fea', 'plans', 'cdb9fd8c-999a-4a96-870f-eaa4d8f703c5', '{"tool":"upgrade","name":"Heroes first","inputs":{"way":"list","lists":{"home":[{"id":28000000,"from":1,"to":3,"copies":1},{"seconds":5400}],"builder":[]},"village":null,"halls":{"home":12,"builder":6},"crews":{"home":1,"builder":2},"options":{"base":"home","builders":null,"builderDiscount":0,"researchDiscount":0,"eventDiscount":0,"potions":0,"apprentice":0,"assistant":0,"sleep":null,"utcOffsetMinutes":0,"leftOutGroups":[],"leftOutItems":[],"startAt":1803902400000}},"result":{"seconds":27000}}', 1, '[]', NULL, '2027-03-01T12:00:03.000Z');
INSERT INTO "records" VALUES ('0289956c-c8de-4a86-8246-51b93cd19fea', 'plans', 'ec513c04-d3ea-4e6d-bc89-2f223fad057b', '{"tool":"heroEquip","name":"Ore for the king","inputs":{"pieces":[{"id":90000001,"current":1,"target":18},{"id":90000022,"current":1,"target":27}],"heroLevels":{"28000000":38}},"result":{"shiny":83320,"glowy":5640,"starry":480}}', 1, '[]', NULL, '2027-03-01T12:00:06.000Z');
INSERT INTO "records" VALUES ('0289956c-c8de-4a86-8246-51b93cd19fea', 'villages', 'tag-2PP', '{"name":"","hall":9,"builderHall":null,"tag":"#2PP","clanTag":null,"exported":{"tag":"#2PP","takenAt":1803906000000,"home":[{"id":1000001,"level":9,"count":1},{"id":1000015,"level":1,"count":4},{"id":1000008,"level":9,"count":1,"timer":{"seconds":7200,"queue":"builders"}},{"id":28000000,"level":22,"count":1}],"builder":[],"helpers":{},"equipment":{"90000001":9},"boosts":{}},"levels":null,"levelsAt":null,"planning":{}}', 1, '[null]', NULL, '2027-03-01T13:00:00.000Z');
INSERT INTO "records" VALUES ('0289956c-c8de-4a86-8246-51b93cd19fea', 'villages', '60377eac-84ec-47a4-b93a-0a05192a6ccc', '{"name":"Mini","hall":7,"builderHall":null,"tag":null,"clanTag":null,"exported":null,"levels":null,"levelsAt":null,"planning":{}}', 1, '[null]', NULL, '2027-03-01T13:00:00.000Z');
INSERT INTO "records" VALUES ('0289956c-c8de-4a86-8246-51b93cd19fea', 'myBases', '08ecdcbe-1970-4b50-b4ee-92dd571fda7b', '{"gameLink":"https://link.clashofclans.com/en?action=OpenLayout&id=TH12%3AWB%3AAACycwAAAOGda4BO_1o_V0etpOqiLx1J","title":"From Bo","note":"Traps moved"}', 1, '[null]', NULL, '2027-03-01T13:00:00.000Z');
INSERT INTO "records" VALUES ('0289956c-c8de-4a86-8246-51b93cd19fea', 'leagueSheets', '2PP0LY_2027-02', '{"clanTag":"#2PP0LY","seasonId":"2027-02","playedLeague":null,"guaranteed":null,"warSize":null,"rule":"stars","bonusIds":["#2PP"],"givenAt":null,"always":{},"away":{},"starsPerAttack":2}', 1, '[null]', NULL, '2027-03-01T13:00:00.000Z');
INSERT INTO "records" VALUES ('0289956c-c8de-4a86-8246-51b93cd19fea', 'myArmies', 'd2e0a5b5-47d7-4442-9338-9a6e21f63dd4', '{"name":"My barch","level":4,"gameLink":"https://link.clashofclans.com/en?action=CopyArmy&army=h0e0_1i3x6-3x1u36x0-36x1-4x4"}', 1, '[null]', NULL, '2027-03-01T13:00:00.000Z');

CREATE TABLE "layoutsTallies" ("village" text not null, "level" integer not null, "category" text not null, "traits" text not null, "count" integer not null, "revision" integer not null, constraint "layoutsTallies_key" primary key ("village", "level", "category", "traits"));
INSERT INTO "layoutsTallies" VALUES ('main', 12, 'trophy', '[]', 1, 1);
INSERT INTO "layoutsTallies" VALUES ('main', 12, 'war', '["anti-air"]', 1, 1);

CREATE TABLE "replacedLinks" ("linkId" text not null primary key, "layoutId" text not null references "layouts" ("id") on delete cascade);
INSERT INTO "replacedLinks" VALUES ('TH12:WB:AADONAAAANZ3oYXzMpW5ImbMQ1pbX3dQ', '1509ba24-06f7-4da5-9f9c-ec7fd0afac02');

CREATE TABLE "allowances" ("day" text not null, "key" text not null, "used" integer not null, constraint "allowances_key" primary key ("day", "key"));

CREATE TABLE "curatorInvitations" ("tokenHash" text not null primary key, "expiresAt" text not null);

CREATE TABLE "submissions" ("id" text not null primary key, "userId" text not null references "users" ("id") on delete cascade, "sendId" text not null, "kind" text not null, "subject" text not null, "fields" text not null, "creditName" text, "state" text default 'waiting' not null, "reason" text, "itemId" text, "sentAt" text not null, "decidedAt" text, "pictureId" text, "thumb" bytea, "large" bytea, constraint "submissions_send" unique ("userId", "sendId"));
INSERT INTO "submissions" VALUES ('f1ed3d29-80a3-4b09-bebc-d7b4b65bd1d8', '0289956c-c8de-4a86-8246-51b93cd19fea', '23156cea-485a-4d3c-8627-f19a0c8140b1', 'army', '12 https://link.clashofclans.com/en?action=CopyArmy&army=u10x8s6x0', '{"name":"Ten dragons","difficulty":"easy","purpose":"war","notes":"","gameLink":"https://link.clashofclans.com/en?action=CopyArmy&army=u10x8s6x0","level":12}', 'Ada', 'waiting', NULL, NULL, '2027-03-01T13:00:00.000Z', NULL, NULL, NULL, NULL);

CREATE TABLE "signInPlaces" ("userId" text not null references "users" ("id") on delete cascade, "placeHash" text not null, "usedAt" text not null, constraint "signInPlaces_key" primary key ("userId", "placeHash"));
INSERT INTO "signInPlaces" VALUES ('0289956c-c8de-4a86-8246-51b93cd19fea', 'd9a5a1eb59cc2d9757b3394d32251e068f3b381d462dc4e8e9ee898c87709c66', '2027-03-01T13:00:00.000Z');
INSERT INTO "signInPlaces" VALUES ('dd1eaf05-2cbf-4e65-893a-c20b0cfaa99c', '9f700d67ba20df62dd5034316b8b2e49cb1cea539c29d266674231c4cd94245f', '2027-03-01T13:00:00.000Z');

CREATE TABLE "orphanedSessions" ("tokenHash" text not null primary key, "expiresAt" text not null);

CREATE TABLE "clocks" ("name" text not null primary key, "time" text not null);
INSERT INTO "clocks" VALUES ('settled', '2027-03-01T13:00:00.000Z');

CREATE TABLE "erasures" ("id" text not null primary key);

CREATE INDEX "sessions_userId" on "sessions" ("userId");
CREATE INDEX "copies_userId" on "copies" ("userId");
CREATE INDEX "layouts_pictureId" on "layouts" ("pictureId");
CREATE INDEX "linkReports_userId" on "linkReports" ("userId");
CREATE INDEX "armies_state_publishedAt_id" on "armies" ("state", "publishedAt", "id");
CREATE INDEX "armies_state_copyCount_publishedAt_id" on "armies" ("state", "copyCount", "publishedAt", "id");
CREATE INDEX "armies_state_level_publishedAt_id" on "armies" ("state", "level", "publishedAt", "id");
CREATE INDEX "armies_state_level_copyCount_publishedAt_id" on "armies" ("state", "level", "copyCount", "publishedAt", "id");
CREATE INDEX "armies_state_level_difficulty_publishedAt_id" on "armies" ("state", "level", "difficulty", "publishedAt", "id");
CREATE INDEX "armies_state_level_difficulty_copyCount_publishedAt_id" on "armies" ("state", "level", "difficulty", "copyCount", "publishedAt", "id");
CREATE INDEX "leagueSeasons_readAt" on "leagueSeasons" ("readAt");
CREATE INDEX "follows_tag_kind" on "follows" ("tag", "kind");
CREATE INDEX "trackedTags_dueAt" on "trackedTags" ("dueAt");
CREATE INDEX "snapshots_takenAt" on "snapshots" ("takenAt");
CREATE INDEX "layouts_updatedAt_id" on "layouts" ("updatedAt", "id", "searchText");
CREATE INDEX "layouts_state_updatedAt_id_searchText" on "layouts" ("state", "updatedAt", "id", "searchText");
CREATE INDEX "armies_updatedAt_id" on "armies" ("updatedAt", "id", "searchText");
CREATE INDEX "armies_state_updatedAt_id_searchText" on "armies" ("state", "updatedAt", "id", "searchText");
CREATE INDEX "layouts_state_copyCount_publishedAt_id" on "layouts" ("state", "copyCount", "publishedAt", "id", "lastCopiedAt", "checkedAt");
CREATE INDEX "layouts_without_picture" on "layouts" ("state", "copyCount", "publishedAt", "id") where "pictureId" is null;
CREATE INDEX "layouts_newest_of_all" on "layouts" ("state", "isPictured", "datedAt", "id");
CREATE INDEX "layouts_newest_of_category" on "layouts" ("village", "level", "state", "category", "isPictured", "datedAt", "id", "traits");
CREATE INDEX "layouts_newest_of_level" on "layouts" ("village", "level", "state", "isPictured", "datedAt", "id", "traits", "lastOpenedAt", "searchText");
CREATE INDEX "layouts_copies_of_all" on "layouts" ("state", "isPictured", "copyCount", "datedAt", "id");
CREATE INDEX "layouts_copies_of_category" on "layouts" ("village", "level", "state", "category", "isPictured", "copyCount", "datedAt", "id", "traits");
CREATE INDEX "layouts_copies_of_level" on "layouts" ("village", "level", "state", "isPictured", "copyCount", "datedAt", "id", "traits", "lastOpenedAt", "searchText");
CREATE INDEX "layouts_opened" on "layouts" ("village", "level", "state", "category", "traits", "lastOpenedAt") where "lastOpenedAt" is not null;
CREATE INDEX "layouts_edited_of_level" on "layouts" ("village", "level", "updatedAt", "id");
CREATE INDEX "replacedLinks_layoutId" on "replacedLinks" ("layoutId");
CREATE INDEX "submissions_userId_sentAt_id" on "submissions" ("userId", "sentAt", "id");
CREATE INDEX "submissions_state_sentAt_id" on "submissions" ("state", "sentAt", "id");
CREATE TRIGGER armies_insert_tally after insert  on armies for each row begin 
        insert into "armiesTallies"
        select level,difficulty,purpose, +count(*), 1 from (select new.state as state,new.level as level,new.difficulty as difficulty,new.purpose as purpose) as changed where state = 'published' group by level,difficulty,purpose
        on conflict (level,difficulty,purpose) do update
        set count = "armiesTallies".count + excluded.count, revision = "armiesTallies".revision + 1; end;
CREATE TRIGGER armies_update_tally after update of state, "searchText", level,difficulty,purpose on armies for each row begin 
        insert into "armiesTallies"
        select level,difficulty,purpose, -count(*), 1 from (select old.state as state,old.level as level,old.difficulty as difficulty,old.purpose as purpose) as changed where state = 'published' group by level,difficulty,purpose
        on conflict (level,difficulty,purpose) do update
        set count = "armiesTallies".count + excluded.count, revision = "armiesTallies".revision + 1;
        insert into "armiesTallies"
        select level,difficulty,purpose, +count(*), 1 from (select new.state as state,new.level as level,new.difficulty as difficulty,new.purpose as purpose) as changed where state = 'published' group by level,difficulty,purpose
        on conflict (level,difficulty,purpose) do update
        set count = "armiesTallies".count + excluded.count, revision = "armiesTallies".revision + 1; end;
CREATE TRIGGER armies_delete_tally after delete  on armies for each row begin 
        insert into "armiesTallies"
        select level,difficulty,purpose, -count(*), 1 from (select old.state as state,old.level as level,old.difficulty as difficulty,old.purpose as purpose) as changed where state = 'published' group by level,difficulty,purpose
        on conflict (level,difficulty,purpose) do update
        set count = "armiesTallies".count + excluded.count, revision = "armiesTallies".revision + 1; end;
CREATE TRIGGER layouts_insert_tally after insert  on layouts for each row begin 
        insert into "layoutsTallies"
        select village,level,category,traits, +count(*), 1 from (select new.state as state,new.village as village,new.level as level,new.category as category,new.traits as traits) as changed where state = 'published' group by village,level,category,traits
        on conflict (village,level,category,traits) do update
        set count = "layoutsTallies".count + excluded.count, revision = "layoutsTallies".revision + 1; end;
CREATE TRIGGER layouts_update_tally after update of state, "searchText", village,level,category,traits on layouts for each row begin 
        insert into "layoutsTallies"
        select village,level,category,traits, -count(*), 1 from (select old.state as state,old.village as village,old.level as level,old.category as category,old.traits as traits) as changed where state = 'published' group by village,level,category,traits
        on conflict (village,level,category,traits) do update
        set count = "layoutsTallies".count + excluded.count, revision = "layoutsTallies".revision + 1;
        insert into "layoutsTallies"
        select village,level,category,traits, +count(*), 1 from (select new.state as state,new.village as village,new.level as level,new.category as category,new.traits as traits) as changed where state = 'published' group by village,level,category,traits
        on conflict (village,level,category,traits) do update
        set count = "layoutsTallies".count + excluded.count, revision = "layoutsTallies".revision + 1; end;
CREATE TRIGGER layouts_delete_tally after delete  on layouts for each row begin 
        insert into "layoutsTallies"
        select village,level,category,traits, -count(*), 1 from (select old.state as state,old.village as village,old.level as level,old.category as category,old.traits as traits) as changed where state = 'published' group by village,level,category,traits
        on conflict (village,level,category,traits) do update
        set count = "layoutsTallies".count + excluded.count, revision = "layoutsTallies".revision + 1; end;
CREATE TRIGGER submissions_delete_credit after delete on submissions for each row when (old.state = 'published') begin 
    update layouts set "sentBy" = null, version = version + 1
    where old.kind = 'layout' and id = old."itemId" and "sentBy" = old."creditName";
    update layouts set "pictureBy" = null, version = version + 1
    where old.kind = 'screenshot' and id = old."itemId" and "pictureBy" = old."creditName";
    update armies set "sentBy" = null, version = version + 1
    where old.kind = 'army' and id = old."itemId" and "sentBy" = old."creditName"; end;
CREATE TRIGGER layouts_picture_credit after update of "pictureId" on layouts for each row when (old."pictureBy" is not null and old."pictureId" <> coalesce(new."pictureId", '')) begin update layouts set "pictureBy" = null where id = new.id; end;
