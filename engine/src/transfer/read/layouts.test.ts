import { describe, expect, it } from "vitest";
import { LARGEST_EXPORT_BYTES, openExport } from "..";
import { bytesOf, HEVY_HEADER, STRONG_HEADER } from "../testing/files";
import { historyOf, linesOf, opened } from "../testing/reading";

const SQUATS = ["2027-01-14 barbell-back-squat 82.5kg×5 85kg×3"];
const two = (header, row) => [header, row(1, "82.5", 5), row(2, "85", 3)].join("\n");
const AT = "2027-01-14 18:30:00";
const strongRow = (n, kg, reps) => `${AT},"Legs",1h 5m,"Squat (Barbell)",${n},${kg},${reps},0,0,"","",`;
const STRONG = two(STRONG_HEADER, strongRow);

describe("layouts", () => {
  it.each([
    ["Strong", null, STRONG],
    [
      "Strong without notes",
      null,
      two(
        "Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,RPE",
        (n, kg, reps) => `${AT},Legs,51m,Squat (Barbell),${n},${kg},${reps}.0,0,0.0,`,
      ),
    ],
    [
      "early Strong",
      "kg",
      two(
        "Date,Workout Name,Exercise Name,Set Order,kg,Reps,km,Seconds,Notes",
        (n, kg, reps) => `${AT},Legs,Squat,${n - 1},${kg},${reps},0.0,0,""`,
      ),
    ],
    [
      "Strong with a unit column",
      "kg",
      two(
        "Date;Workout Name;Exercise Name;Set Order;Weight;Weight Unit;Reps;RPE;Distance;Distance Unit;Seconds;Notes;Workout Notes;Workout Duration",
        (n, kg, reps) => `${AT};Legs;Squat (Barbell);${n};${kg};kg;${reps};;;;0;;;57m`,
      ),
    ],
    [
      "Strong with numbered workouts",
      "kg",
      two(
        "Workout #;Date;Workout Name;Duration (sec);Exercise Name;Set Order;Weight (kg);Reps;RPE;Distance (meters);Seconds;Notes;Workout Notes",
        (n, kg, reps) => `1;${AT};Legs;3900;Squat (Barbell);${n};${kg};${reps};;;;;`,
      ),
    ],
    [
      "Strong in German",
      null,
      two(
        "Datum,Workout-Name,Dauer,Name der Übung,Reihenfolge festlegen,Gewicht,Wiederh.,Entfernung,Sekunden,Notizen,Workout-Notizen,RPE",
        strongRow,
      ),
    ],
    [
      "Strong in a language that we have no headings for",
      null,
      two(
        "Dátum,Edzés neve,Időtartam,Gyakorlat neve,Sorrend,Súly,Ismétlés,Távolság,Másodperc,Jegyzetek,Edzésjegyzetek,RPE",
        strongRow,
      ),
    ],
    [
      "Hevy",
      "kg",
      two(
        HEVY_HEADER,
        (n, kg, reps) =>
          `Legs,"14 Jan 2027, 18:30","14 Jan 2027, 19:35",,Squat (Barbell),,,${n - 1},normal,${kg},${reps},,,`,
      ),
    ],
    [
      "FitNotes",
      "kg",
      two(
        "Date,Exercise,Category,Weight (kgs),Reps,Distance,Distance Unit,Time",
        (_, kg, reps) => `2027-01-14,Barbell Squat,Legs,${kg},${reps},,,`,
      ),
    ],
    [
      "FitNotes with a unit column",
      "kg",
      two(
        "Date,Exercise,Category,Weight,Weight Unit,Reps,Distance,Distance Unit,Time,Comment",
        (_, kg, reps) => `2027-01-14,Barbell Squat,Legs,${kg},kgs,${reps},,,,`,
      ),
    ],
    [
      "FitNotes with both units",
      "kg",
      two(
        "Date,Exercise,Category,Weight (kg),Weight (lbs),Reps,Distance,Distance Unit,Time,Notes,Kind",
        (_, kg, reps) =>
          `2027-01-14,Barbell Squat,Legs,${(+kg).toFixed(2)},${(kg * 2.20462).toFixed(2)},${reps},,,,,wr`,
      ),
    ],
  ])("reads %s", (_, unit, file) => {
    expect(opened(file).unit).toBe(unit);
    expect(linesOf(file)).toEqual(SQUATS);
  });

  it("takes the given unit only where the file has none", () => {
    expect(linesOf(STRONG, { unit: "lb" })[0]).toContain("82.5lb");
    expect(linesOf(STRONG.replace("Weight", "Weight (kg)"), { unit: "lb" })).toEqual(SQUATS);
  });
});

describe("a file that a spreadsheet saved again", () => {
  const utf16 = (text) => Buffer.from(`\ufeff${text}`, "utf16le");
  it.each([
    ["semicolons and decimal commas", STRONG.replaceAll(",", ";").replace("82.5", "82,5")],
    ["quoted decimal commas", STRONG.replace("82.5", '"82,5"')],
    ["tabs in UTF-16", utf16(STRONG.replaceAll(",", "\t"))],
    ["big-endian UTF-16", utf16(STRONG).swap16()],
    ["a byte order mark and CRLF", `\ufeff${STRONG.replaceAll("\n", "\r\n")}\r\n`],
    ["old Mac line ends", STRONG.replaceAll("\n", "\r")],
    ["a title, and empty rows", `sep=,\nMy training\n,,,\n${STRONG.replaceAll("\n", "\n,,,,\n")}\n\n`],
    ["spaces and capitals", STRONG.replaceAll('"', "").replaceAll(",", " , ").toUpperCase()],
    ["an added column", STRONG.replace("RPE", "RPE,Volume").replace(/,$/gm, ",,400")],
    ["no trailing empty cells", STRONG.replace(/,"","",$/gm, "")],
    ["its rows reversed", [STRONG_HEADER, ...STRONG.split("\n").slice(1).reverse()].join("\n")],
    ["units in the cells", STRONG.replace("82.5", "82.5 kg")],
  ])("gives the same with %s", (_, file) => expect(linesOf(file)).toEqual(SQUATS));

  it("counts lines as an editor does, past notes of several lines", () => {
    const file = `Title\n\n${STRONG.replace('"",""', '"one\ntwo",""')}\n\n${strongRow(3, 85, 800000)}`;
    expect(historyOf(file).leftOut).toEqual([{ line: 8, reason: expect.stringContaining("100 reps") }]);
  });
});

describe("other files", () => {
  it.each([
    ["an empty file", bytesOf(" \n"), /empty/],
    ["a header alone", bytesOf(STRONG_HEADER), /no sets/],
    ["a bank statement", bytesOf("Date,Payee,Amount\n2027-01-04,Gym,30"), /not a workout export/],
    [
      "a table of Strong's width",
      bytesOf("a,b,c,d,e,f,g,h,i\n2027-01-04 10:00,x,y,z,p,q,r,s,t"),
      /not a workout export/,
    ],
    ["a spreadsheet", bytesOf("PK\x03\x04\0\0"), /save it as CSV/],
    ["a backup", bytesOf('{"tables":[]}'), /Restore a backup/],
    ["a picture", Uint8Array.from([0x89, 0x50, 0x4e, 0x47, 0, 0, 0xff]), /not CSV text/],
    [
      "an old Windows encoding",
      Buffer.from(STRONG.replaceAll("Legs", "Rücken"), "latin1"),
      /encoding is not UTF-8/,
    ],
    ["one of a million lines", bytesOf(STRONG + "\nx".repeat(1e6)), /million lines/],
    [
      "one of names without end",
      bytesOf([STRONG, ...Array.from({ length: 2001 }, (_, at) => `,,,name ${at}`)].join("\n")),
      /2000 exercises/,
    ],
    ["one over 50 MB", new Uint8Array(LARGEST_EXPORT_BYTES + 1), /over 50 MB/],
  ])("refuses %s, and says why", (_, bytes, cause) =>
    expect(openExport(bytes)).toEqual({ ok: false, error: expect.stringMatching(cause) }),
  );
});
