import type pg from 'pg';
import type { Sql } from 'sql-template-tag';
import { hashText } from '../crypto/secrets';

interface QueryOptions {
  /** False plans the statement anew with its values, for a plan that depends on an account's size. */
  isPrepared?: boolean;
}

/** Runs SQL on the pool or in a transaction. Column names become camelCase. */
export interface Queryable {
  queryRows<Row>(statement: Sql, options?: QueryOptions): Promise<Row[]>;
  queryFirstRow<Row>(statement: Sql): Promise<Row | undefined>;
  /** Throws if the statement returns no row. */
  queryOneRow<Row>(statement: Sql): Promise<Row>;
  /** Returns the number of affected rows. */
  execute(statement: Sql): Promise<number>;
}

function convertToCamelCase(columnName: string): string {
  return columnName.replace(/_(.)/g, (_match, letter: string) =>
    letter.toUpperCase(),
  );
}

export function createQueryable(
  runQuery: (query: pg.QueryConfig) => Promise<pg.QueryArrayResult<unknown[]>>,
): Queryable {
  // A named statement is prepared once per connection. Pass lists as array
  // parameters, so that the number of distinct statements stays bounded.
  function runStatement(
    { text, values }: Sql,
    { isPrepared = true }: QueryOptions = {},
  ) {
    const name = isPrepared ? hashText(text) : undefined;
    return runQuery({ name, text, values });
  }

  async function queryRows<Row>(
    statement: Sql,
    options?: QueryOptions,
  ): Promise<Row[]> {
    const { fields, rows } = await runStatement(statement, options);
    const keys = fields.map(field => convertToCamelCase(field.name));
    return rows.map(
      values =>
        Object.fromEntries(
          keys.map((key, index) => [key, values[index]]),
        ) as Row,
    );
  }

  return {
    queryRows,
    async queryFirstRow<Row>(statement: Sql) {
      const [row] = await queryRows<Row>(statement);
      return row;
    },
    async queryOneRow<Row>(statement: Sql) {
      const [row] = await queryRows<Row>(statement);
      if (row === undefined)
        throw new Error(`Statement returned no row: ${statement.text}`);
      return row;
    },
    async execute(statement) {
      const { rowCount } = await runStatement(statement);
      return rowCount ?? 0;
    },
  };
}
