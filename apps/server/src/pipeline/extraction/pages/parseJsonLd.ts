import { convertHtmlToText } from './convertHtmlToText';

type JsonObject = Record<string, unknown>;

// In order of precedence: a recipe page often also declares an article and a video.
const ENTITY_TYPES = [
  /^Recipe$/,
  /^Product(Group)?$/,
  /(Article|Posting)$/,
  /^VideoObject$/,
  /^(HowTo|Book|Movie|Course|Restaurant|Hotel|PodcastEpisode|\w*Event)$/,
];

const DETAIL_PROPERTIES = [
  'recipeCategory',
  'recipeCuisine',
  'recipeIngredient',
  'recipeInstructions',
  'step',
  'brand',
  'category',
  'color',
  'material',
  'location',
  'transcript',
];

const MAX_NESTING_DEPTH = 8;

export interface JsonLdEntity {
  title?: string;
  description?: string;
  imageUrls: string[];
  articleBody?: string;
  /** Ingredients, steps, brand and similar facts, which Readability often drops. */
  details: string[];
  isVideo: boolean;
}

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null;
}

function listNodes(value: unknown, depth = 0): JsonObject[] {
  if (depth > MAX_NESTING_DEPTH || !isJsonObject(value)) return [];
  if (Array.isArray(value)) {
    return value.flatMap(element => listNodes(element, depth + 1));
  }
  return [value, ...listNodes([value['@graph'], value.mainEntity], depth + 1)];
}

/** A schema.org value is a string, a list, or an object with the string under one of `keys`. */
function listStrings(value: unknown, keys: string[], depth = 0): string[] {
  if (typeof value === 'string') return [value];
  if (depth > MAX_NESTING_DEPTH || !isJsonObject(value)) return [];
  const children: unknown[] = Array.isArray(value)
    ? value
    : [keys.map(key => value[key]).find(Boolean)];
  return children.flatMap(child => listStrings(child, keys, depth + 1));
}

function listTexts(value: unknown): string[] {
  return listStrings(value, ['itemListElement', 'text', 'name', '@value'])
    .map(convertHtmlToText)
    .filter(Boolean);
}

function listTypes(node: JsonObject): string[] {
  return listStrings(node['@type'], []);
}

function parseScript(script: string): unknown {
  try {
    // Sites often leave raw line breaks inside strings.
    return JSON.parse(script.replace(/[\n\r\t]/g, ' '));
  } catch {
    return null;
  }
}

/** Returns the main entity that a page's JSON-LD `scripts` describe. */
export function parseJsonLd(scripts: string[]): JsonLdEntity {
  const nodes = listNodes(scripts.map(parseScript));
  const [entity = {}] = ENTITY_TYPES.flatMap(pattern =>
    nodes.filter(node => listTypes(node).some(type => pattern.test(type))),
  );
  return {
    title: listTexts([entity.name, entity.headline])[0],
    description: listTexts(entity.description)[0],
    imageUrls: listStrings(
      [entity.image, entity.thumbnailUrl],
      ['contentUrl', 'url'],
    ),
    articleBody: listTexts(entity.articleBody)[0],
    details: listTexts(DETAIL_PROPERTIES.map(property => entity[property])),
    isVideo: listTypes(entity).includes('VideoObject'),
  };
}
