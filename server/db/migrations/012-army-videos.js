export async function up(db) {
    await db.schema.alterTable('armies').addColumn('videoUrl', 'text').execute();
}
