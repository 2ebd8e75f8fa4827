import io

from PIL import Image


def build_image_bytes(image=None, image_format="JPEG", **save_options):
    output = io.BytesIO()
    (image or Image.new("RGB", (600, 600), "teal")).save(output, image_format, **save_options)
    return output.getvalue()
