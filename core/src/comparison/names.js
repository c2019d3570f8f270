const wordsOf = (name) => name.trim().split(/\s+/);

/** How many words two names start with alike; none when the first has no word of its own. */
function sharedLead(words, others) {
  const differing = words.findIndex((word, at) => word.toLowerCase() !== others[at]?.toLowerCase());
  return differing < 0 ? 0 : differing;
}

/**
 * Names for columns that hold about `room` letters. A longer name that starts as another does loses
 * that start, so that what is left tells them apart: "… Sorrento" and "… Positano".
 */
export function distinctNames(names, room) {
  const all = names.map(wordsOf);
  return names.map((name, index) => {
    const lead = Math.max(...all.map((others) => sharedLead(all[index], others)));
    return name.length > room && lead > 0 ? `… ${all[index].slice(lead).join(' ')}` : name;
  });
}
