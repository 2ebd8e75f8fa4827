import io
import json
from zipfile import ZIP_DEFLATED, ZipFile

LINKEDIN_FILES = {
    "Profile.csv": (
        "First Name,Last Name,Address,Headline,Summary,Geo Location\n"
        'Zoë,Adeyemi,1 Mill Lane,Ward nurse,Calm under pressure,"Leeds, England, United Kingdom"\n'
    ),
    "Positions.csv": (
        "Company Name,Title,Description,Location,Started On,Finished On\n"
        'Harbour Health,Staff Nurse,"Led handovers.\nMentored students.",Leeds,Mar 2021,\n'
        "Elm Care,Care Assistant,,York,Sep 2017,Feb 2021\n"
    ),
    "Education.csv": "School Name,Start Date,End Date,Notes,Degree Name\nUniversity of York,2014,2017,,BSc Nursing\n",
    "Languages.csv": "Name,Proficiency\nYoruba,Native or bilingual proficiency\n",
    "PhoneNumbers.csv": "Extension,Number,Type\n,,Home\n,07700 900456,Mobile\n",
}


def build_zip(files, compression=ZIP_DEFLATED):
    buffer = io.BytesIO()
    with ZipFile(buffer, "w", compression) as archive:
        for name, content in files.items():
            archive.writestr(name, content)
    return buffer.getvalue()


def post_file(client, seeker, content):
    return client.post("/cv/import", files={"file": ("upload", content)}, headers=seeker.headers)


def import_zip(client, seeker, files):
    return post_file(client, seeker, build_zip(files)).raise_for_status().json()


def import_resume(client, seeker, **sections):
    return post_file(client, seeker, json.dumps(sections).encode()).raise_for_status().json()


def get_notes(proposal, kind):
    return [note["text"] for note in proposal["notes"] if note["kind"] == kind]


def get_values(entries, *names):
    return [tuple(entry[name] for name in names) for entry in entries]
