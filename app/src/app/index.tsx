/** Never shown: the root stack leaves it out, and opens the tabs instead. */
export default function Home(): null {
  return null;
}
