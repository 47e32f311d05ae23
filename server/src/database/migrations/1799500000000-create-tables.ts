import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateTables1799500000000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "grants" (
        "store" text NOT NULL,
        "store_identifier" text NOT NULL,
        "guided" boolean NOT NULL,
        "unlimited_favorites" boolean NOT NULL,
        "expires_at_ms" integer,
        PRIMARY KEY ("store", "store_identifier")
      ) WITHOUT ROWID
    `);
    await queryRunner.query(`
      CREATE TABLE "play_purchases" (
        "token_hash" text PRIMARY KEY NOT NULL,
        "product_id" text,
        "is_entitled" boolean NOT NULL,
        "expires_at_ms" integer,
        "order_id" text,
        "is_test" boolean NOT NULL,
        "checked_at_ms" integer NOT NULL
      ) WITHOUT ROWID
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE "play_purchases"');
    await queryRunner.query('DROP TABLE "grants"');
  }
}
