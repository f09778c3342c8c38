import sax from 'sax';
import { giveWay } from '../../../platform/slices';

/** One resource in a WebDAV answer. */
export interface Resource {
  href: string;
  /** Set where the server gave a status in place of properties. */
  status?: number;
  /** Such as `collection` and `addressbook`. */
  types: string[];
  /** The text of each property by its name without a prefix, or of the `href` that it holds. */
  properties: Map<string, string>;
}

const pieceLength = 2 ** 16;
const maxDepth = 32;

/** Reads a 207 answer, a piece at a time so that other requests get their turn. Throws unless it is whole. */
export async function readMultistatus(xml: string): Promise<Resource[]> {
  const parser = sax.parser(true);
  const resources: Resource[] = [];
  const path: string[] = [];
  let root: string | undefined;
  let text = '';

  parser.onerror = (error) => {
    throw error;
  };
  parser.ontext = parser.oncdata = (piece) => (text += piece);
  parser.onopentag = ({ name }) => {
    if (path.push(name.slice(name.indexOf(':') + 1)) > maxDepth) throw new Error('Nested too deeply.');
    root ??= path[0];
    text = '';
    if (path.length === 2 && path[1] === 'response') resources.push({ href: '', types: [], properties: new Map() });
  };
  parser.onclosetag = () => {
    const [, element, part, , property, inner] = path;
    const resource = element === 'response' ? resources.at(-1) : undefined;
    const value = text.trim();
    path.pop();
    text = '';
    if (!resource) return;
    if (part === 'href') resource.href = value;
    else if (part === 'status') resource.status = Number(value.split(' ')[1]);
    else if (property === 'resourcetype' && inner) resource.types.push(inner);
    else if (property && value) resource.properties.set(property, value);
  };

  for (let start = 0; start < xml.length; start += pieceLength) {
    parser.write(xml.slice(start, start + pieceLength));
    await giveWay();
  }
  parser.close();
  if (root !== 'multistatus') throw new Error('Not a multistatus.');
  return resources;
}
